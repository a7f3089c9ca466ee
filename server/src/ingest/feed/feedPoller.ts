import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import type { Logger } from 'pino';
import { Agent, fetch, type Headers } from 'undici';
import type { Clock } from '../../clock';
import type { IngestService } from '../ingestService';
import { parseFeed } from './parseFeed';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

export interface FeedPoller {
  start(): void;
  /** Aborts the request in flight and resolves when no query is running. */
  stop(): Promise<void>;
}

interface FeedPollerOptions {
  feedUrl: string;
  ingestService: Pick<IngestService, 'ingestMessages'>;
  clock: Clock;
  logger: Logger;
  intervalMs?: number;
  timeoutMs?: number;
}

/** The delay doubles with each consecutive failure. */
export function getPollDelayMs(
  intervalMs: number,
  failureCount: number,
): number {
  return Math.min(intervalMs * 2 ** failureCount, MAX_BACKOFF_MS);
}

function buildConditionalHeaders(headers: Headers): Record<string, string> {
  const etag = headers.get('etag');
  const lastModified = headers.get('last-modified');
  return {
    ...(etag && { 'if-none-match': etag }),
    ...(lastModified && { 'if-modified-since': lastModified }),
  };
}

export function createFeedPoller({
  feedUrl,
  ingestService,
  clock,
  logger,
  intervalMs = POLL_INTERVAL_MS,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: FeedPollerOptions): FeedPoller {
  const dispatcher = new Agent({ maxResponseSize: MAX_RESPONSE_BYTES });
  const stopController = new AbortController();
  let conditionalHeaders: Record<string, string> = {};
  let pollLoop: Promise<void> | undefined;

  async function pollFeed(): Promise<void> {
    const response = await fetch(feedUrl, {
      dispatcher,
      headers: { 'user-agent': 'Torenwacht', ...conditionalHeaders },
      signal: AbortSignal.timeout(timeoutMs),
    });
    const xml = await response.text();
    if (response.status === 304) {
      return;
    }
    if (!response.ok) {
      throw new Error(`expected status 200, received ${response.status}`);
    }
    const { messages, skippedItemCount } = await parseFeed(
      xml,
      clock.getCurrentDate(),
    );
    if (skippedItemCount > 0) {
      logger.warn(
        { skippedItemCount },
        'RSS_FEED_URL has items without a usable title or date',
      );
    }
    await ingestService.ingestMessages(messages);
    // Set last: after a failed commit, the next poll must not get a 304.
    conditionalHeaders = buildConditionalHeaders(response.headers);
  }

  async function runPollLoop(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        await pollFeed();
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        if (!signal.aborted) {
          logger.warn({ err: error, failureCount }, 'RSS_FEED_URL poll failed');
        }
      }
      const delayMs = getPollDelayMs(intervalMs, failureCount);
      // The delay rejects only when `signal` aborts, which ends the loop.
      await delay(delayMs, undefined, { signal }).catch(() => {});
    }
  }

  return {
    start() {
      pollLoop ??= runPollLoop(stopController.signal);
    },
    async stop() {
      stopController.abort();
      await dispatcher.destroy();
      await pollLoop;
    },
  };
}
