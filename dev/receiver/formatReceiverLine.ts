import { HOUR_MS } from '@torenwacht/common/time';
import {
  FRAME_DURATION_MS,
  FRAMES_PER_CYCLE,
  type FragmentFlag,
} from '../../server/src/ingest/receiver/messageParts';

export interface ReceiverLineFields {
  time: Date;
  /** When empty, the line has only a group address, as after weak reception. */
  capcodes: readonly string[];
  text: string;
  flag?: FragmentFlag;
  /** Such as "14.116"; by default the frame that is on the air at `time`. */
  frame?: string;
}

function formatFrame(time: Date): string {
  const frameIndex = Math.floor((time.getTime() % HOUR_MS) / FRAME_DURATION_MS);
  const cycle = String(Math.floor(frameIndex / FRAMES_PER_CYCLE));
  const frame = String(frameIndex % FRAMES_PER_CYCLE);
  return `${cycle.padStart(2, '0')}.${frame.padStart(3, '0')}`;
}

/** Returns a line as multimon-ng's FLEX decoder prints it, without line feed. */
export function formatReceiverLine({
  time,
  capcodes,
  text,
  flag = 'K',
  frame = formatFrame(time),
}: ReceiverLineFields): string {
  const utcTime = time.toISOString().slice(0, 19).replace('T', ' ');
  const addresses = (capcodes.length > 0 ? capcodes : ['2029568'])
    .map(capcode => capcode.padStart(9, '0'))
    .join(' ');
  return `FLEX|${utcTime}|1600/2/${flag}/A|${frame}|${addresses}|ALN|${text}`;
}
