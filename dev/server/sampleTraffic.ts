import assert from 'node:assert';
import { healthSchema } from '@torenwacht/common/health';
import { incidentSchema } from '@torenwacht/common/incident';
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

/** Returns the live sample after the newest stored one, also across a restart. */
export async function getNextSample(
  apiUrl: string,
  now: Date,
): Promise<ReceiverLineFields> {
  const response = await fetch(`${apiUrl}/incidents?limit=1`);
  const [newestIncident] = v.parse(
    v.array(incidentSchema),
    await response.json(),
  );
  const previousIndex = LIVE_SAMPLES.findIndex(
    ({ text }) => text === newestIncident?.rawText,
  );
  const sample = LIVE_SAMPLES[(previousIndex + 1) % LIVE_SAMPLES.length];
  assert(sample, 'LIVE_SAMPLES must not be empty');
  return { ...sample, time: now };
}
