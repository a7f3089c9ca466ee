/** Longer receiver lines and message texts are refused before parsing. */
export const MAX_LINE_LENGTH = 2000;

export type MessageSource = 'receiver' | 'feed';

/** One complete message from a source, before its text is interpreted. */
export interface PagerMessage {
  text: string;
  /** Seven digits each; empty when the source gives none. */
  capcodes: string[];
  /** The source's time, never later than the server's. */
  dispatchedAt: Date;
  /** The FLEX cycle and frame, such as "14.116"; null when there is none. */
  frame: string | null;
  source: MessageSource;
}

export interface SourceMessage extends PagerMessage {
  /** The time as the source states it, which can be in the server's future. */
  sourceTime: Date;
}

export function clampToNow(sourceTime: Date, now: Date): Date {
  return sourceTime.getTime() > now.getTime() ? now : sourceTime;
}
