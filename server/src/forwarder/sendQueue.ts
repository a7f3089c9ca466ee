import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import type { LineSender } from './lineSender';
import type { Spool, SpoolEntry } from './spool';

/** With one more entry on top, a request stays below the server's 1 MB. */
const TARGET_BATCH_BYTES = 128 * 1024;
const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export interface SendQueue {
  /** Resolves when `lines` are on disk; sending starts at once. */
  addLines(lines: string[]): Promise<void>;
  /** Sends what is queued; rejects when a line remains unsent. */
  drainQueue(): Promise<void>;
}

interface QueuedEntry extends SpoolEntry {
  refusalCount?: number;
}

/** Sends the spool's entries in order, with one request in flight. */
export function createSendQueue(spool: Spool, sender: LineSender): SendQueue {
  const entries: QueuedEntry[] = [...spool.recoveredEntries];
  let refusedEntryCount = 0;
  let isDraining = false;
  let sending = sendEntries();

  function takeBatch(): QueuedEntry[] {
    let byteCount = 0;
    const lastIndex = entries.findIndex(({ lines }) => {
      byteCount += Buffer.byteLength(lines.join('\n'));
      return byteCount >= TARGET_BATCH_BYTES;
    });
    return entries.splice(0, lastIndex === -1 ? entries.length : lastIndex + 1);
  }

  function queueEntry(entry: QueuedEntry): void {
    entries.push(entry);
    if (entries.length === 1) {
      sending = sending.then(sendEntries);
    }
  }

  /** Refused lines wait outside the queue, so that they delay no other line. */
  async function scheduleRetry(
    lines: string[],
    refusalCount: number,
  ): Promise<void> {
    const entry = await spool.writeEntry(lines);
    const retryEntry = (): void => {
      if (!isDraining) {
        refusedEntryCount -= 1;
        queueEntry({ ...entry, refusalCount: refusalCount + 1 });
      }
    };
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** refusalCount,
      MAX_RETRY_DELAY_MS,
    );
    refusedEntryCount += 1;
    delay(delayMs, undefined, { ref: false }).then(retryEntry);
  }

  async function sendEntries(): Promise<void> {
    while (entries.length > 0) {
      const batch = takeBatch();
      const lines = batch.flatMap(entry => entry.lines);
      const refusedLines = await sender.sendLines(lines);
      if (refusedLines.length > 0) {
        const counts = batch.map(({ refusalCount = 0 }) => refusalCount);
        await scheduleRetry(refusedLines, Math.max(...counts));
      }
      await spool.deleteEntries(batch);
    }
  }

  return {
    async addLines(lines) {
      if (lines.length > 0) {
        queueEntry(await spool.writeEntry(lines));
      }
    },
    async drainQueue() {
      isDraining = true;
      await sending;
      if (refusedEntryCount > 0) {
        throw new Error('The server refused some lines');
      }
    },
  };
}
