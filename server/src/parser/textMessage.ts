import type { PagerMessage } from '../ingest/pagerMessage';

/** Wraps a message text that did not come in a receiver line. */
export function createTextMessage(
  text: string,
  capcodes: string[],
  dispatchedAt: Date,
): PagerMessage {
  return { text, capcodes, dispatchedAt, frame: null, source: 'receiver' };
}
