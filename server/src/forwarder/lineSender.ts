import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@torenwacht/common/time';
import type { Logger } from 'pino';
import type { IngestResult } from '../ingest/ingestResult';
import type { IngestClient, PostFailure } from './ingestClient';

const MAX_ATTEMPT_COUNT = 3;
const FIRST_PROBE_DELAY_MS = 100;
const MAX_PROBE_DELAY_MS = 3 * SECOND_MS;

export interface LineSender {
  /**
   * Sends `lines` in order, waiting for the end of any outage. Resolves with
   * the lines that the server refuses although it is available.
   */
  sendLines(lines: string[]): Promise<string[]>;
}

interface LineSenderOptions {
  client: IngestClient;
  logger: Logger;
  /** Called during an outage; true makes `sendLines` reject. */
  shouldAbort: (failure: PostFailure, outageMs: number) => boolean;
}

export function createLineSender({
  client,
  logger,
  shouldAbort,
}: LineSenderOptions): LineSender {
  function logRejections({
    rejectedLineCount,
    rejections,
  }: IngestResult): void {
    if (rejectedLineCount > 0) {
      const reasons = [...new Set(rejections.map(({ reason }) => reason))];
      logger.warn({ rejectedLineCount, reasons }, 'The server skipped lines');
    }
  }

  /** Probes with an empty request, which fails only during an outage. */
  async function waitUntilAvailable(): Promise<void> {
    const startMs = performance.now();
    let loggedReason: string | null = null;
    let delayMs = FIRST_PROBE_DELAY_MS;
    let response = await client.postLines([]);
    while (response.status !== 'accepted') {
      if (shouldAbort(response, performance.now() - startMs)) {
        throw new Error(response.reason);
      }
      if (response.reason !== loggedReason) {
        logger.error(`${response.reason}; keeping the lines and retrying`);
        loggedReason = response.reason;
      }
      await delay(delayMs);
      delayMs = Math.min(2 * delayMs, MAX_PROBE_DELAY_MS);
      response = await client.postLines([]);
    }
    if (loggedReason) {
      logger.info('The server is available again');
    }
  }

  async function sendLines(lines: string[]): Promise<string[]> {
    let reason = '';
    for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
      const response = await client.postLines(lines);
      if (response.status === 'accepted') {
        logRejections(response.result);
        return [];
      }
      reason = response.reason;
      await waitUntilAvailable();
    }
    if (lines.length === 1) {
      logger.error(`${reason} for one line; keeping it for a later retry`);
      return lines;
    }
    // Bisection isolates a bad line, and gets below a proxy's body limit.
    const middleIndex = Math.ceil(lines.length / 2);
    return [
      ...(await sendLines(lines.slice(0, middleIndex))),
      ...(await sendLines(lines.slice(middleIndex))),
    ];
  }

  return { sendLines };
}
