import type { UnitIndex } from '@torenwacht/common/units';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import type { IncidentWriter } from '../incidents/incidentWriter';
import type { StoreCounts } from '../incidents/writePlan';
import { parseIncident } from '../parser/parseIncident';
import { splitIntoChunks } from '../splitIntoChunks';
import { restoreClampedTimes } from './clampedTimes';
import type { IngestResult } from './ingestResult';
import type { SourceMessage } from './pagerMessage';
import { collectJoinedMessages } from './receiver/joinedMessages';
import {
  deleteExpiredParts,
  markPartsJoined,
} from './receiver/messagePartQueries';
import { parseReceiverBatch } from './receiver/receiverBatch';
import { recordSourceStatus } from './sourceStatus';

/** Bounds how long a backlog holds the event loop and the incident write lock. */
const MESSAGES_PER_TRANSACTION = 250;

export interface IngestService {
  /** Stores the messages for Groningen among `messages`, which share a source. */
  ingestMessages(messages: SourceMessage[]): Promise<StoreCounts>;
  /** Every step is idempotent, so the caller can repeat a call that failed. */
  ingestReceiverLines(text: string): Promise<IngestResult>;
}

interface IngestDependencies {
  database: Database;
  incidentWriter: IncidentWriter;
  getUnitIndex: () => UnitIndex;
  clock: Clock;
}

function getDispatchedMs({ dispatchedAt }: { dispatchedAt: Date }): number {
  return dispatchedAt.getTime();
}

export function createIngestService({
  database,
  incidentWriter,
  getUnitIndex,
  clock,
}: IngestDependencies): IngestService {
  async function storeChunk(chunk: SourceMessage[]): Promise<StoreCounts> {
    const messages = await restoreClampedTimes(
      database,
      chunk,
      clock.getCurrentDate(),
    );
    const counts = await incidentWriter.storeIncidents(
      messages.flatMap(message => {
        const incident = parseIncident(message, getUnitIndex());
        return incident ? { incident, message } : [];
      }),
    );
    const { source, dispatchedAt } = messages.reduce((newest, message) =>
      message.dispatchedAt > newest.dispatchedAt ? message : newest,
    );
    await recordSourceStatus(database, { source, lastMessageAt: dispatchedAt });
    return counts;
  }

  async function ingestMessages(
    messages: SourceMessage[],
  ): Promise<StoreCounts> {
    const totals = { storedCount: 0, mergedCount: 0, duplicateCount: 0 };
    const sorted = messages.toSorted(
      (first, second) => getDispatchedMs(first) - getDispatchedMs(second),
    );
    for (const chunk of splitIntoChunks(sorted, MESSAGES_PER_TRANSACTION)) {
      const counts = await storeChunk(chunk);
      totals.storedCount += counts.storedCount;
      totals.mergedCount += counts.mergedCount;
      totals.duplicateCount += counts.duplicateCount;
    }
    return totals;
  }

  async function ingestReceiverLines(text: string): Promise<IngestResult> {
    const batch = parseReceiverBatch(text, clock.getCurrentDate());
    const lineTimesMs = [...batch.messages, ...batch.parts].map(
      getDispatchedMs,
    );

    const { current, abandoned } = await collectJoinedMessages(
      database,
      batch.parts,
      Math.max(...lineTimesMs),
    );

    const messages = [...current.messages, ...batch.messages];
    const counts = await ingestMessages(messages);
    await markPartsJoined(database, current.parts);

    try {
      await ingestMessages(abandoned.messages);
    } finally {
      // Otherwise a message that cannot be stored would fail every later call.
      await markPartsJoined(database, abandoned.parts);
    }
    if (lineTimesMs.length > 0) {
      await deleteExpiredParts(database, Math.min(...lineTimesMs));
    }
    return {
      messageCount: messages.length,
      ...counts,
      ignoredLineCount: batch.ignoredLineCount,
      rejectedLineCount: batch.rejectedLineCount,
      rejections: batch.rejections,
    };
  }

  return { ingestMessages, ingestReceiverLines };
}
