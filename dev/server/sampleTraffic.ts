import { healthSchema } from '@torenwacht/common/health';
import { DAY_MS, MINUTE_MS } from '@torenwacht/common/time';
import * as v from 'valibot';
import type { ReceiverLineFields } from '../receiver/formatReceiverLine';
import { LIVE_SAMPLES, SAMPLE_HISTORY } from '../samples/sampleMessages';

const HISTORY_DURATION_MS = 2 * DAY_MS;

/** The national test call: it shows that reception works, and is no incident. */
export const TEST_CALL = { capcodes: ['1180000'], text: 'TESTOPROEP MOB' };

export function listHistoryMessages(now: Date): ReceiverLineFields[] {
  return SAMPLE_HISTORY.map(({ ageMinutes, capcodes, text }) => ({
    time: new Date(now.getTime() - ageMinutes * MINUTE_MS),
    capcodes,
    text,
  }));
}

/** Leaves the history out where it would overlap the samples of an earlier run. */
export async function listStartupMessages(
  apiUrl: string,
  now: Date,
): Promise<ReceiverLineFields[]> {
  const response = await fetch(`${apiUrl}/health`);
  const { lastMessageAt } = v.parse(healthSchema, await response.json());
  const hasRecentMessages =
    lastMessageAt !== null &&
    now.getTime() - Date.parse(lastMessageAt) < HISTORY_DURATION_MS;
  const history = hasRecentMessages ? [] : listHistoryMessages(now);
  return [...history, { ...TEST_CALL, time: now }];
}

/** Cycles through the live samples; each gets the time at which it is taken. */
export function* generateLiveMessages(): Generator<ReceiverLineFields, never> {
  while (true) {
    for (const sample of LIVE_SAMPLES) {
      yield { ...sample, time: new Date() };
    }
  }
}
