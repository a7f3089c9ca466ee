import type { Incident } from '@torenwacht/common/incident';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { splitIntoChunks } from '../splitIntoChunks';
import {
  listRelatedRows,
  lockLastReceivedAt,
  saveRows,
} from './incidentQueries';
import { toIncident, toIncidentRow, type ParsedMessage } from './incidentRow';
import { planWrites, type StoreCounts } from './writePlan';

export type { ParsedMessage, StoreCounts };

/** Planning takes quadratic time, so a large batch is planned in chunks. */
const CHUNK_MESSAGE_COUNT = 500;

export interface DeliveryQueue {
  /** `previousIncident` is the version before a merge, or null if it is new. */
  queueDelivery(
    transaction: Database,
    incident: Incident,
    previousIncident: Incident | null,
  ): Promise<void>;
}

export interface IncidentWriter {
  /** Stores `batch` and queues its deliveries, all in one transaction. */
  storeIncidents(batch: ParsedMessage[]): Promise<StoreCounts>;
}

interface IncidentWriterOptions {
  database: Database;
  clock: Clock;
  deliveryQueue: DeliveryQueue;
}

export function createIncidentWriter({
  database,
  clock,
  deliveryQueue,
}: IncidentWriterOptions): IncidentWriter {
  async function storeChunk(
    transaction: Database,
    chunk: ParsedMessage[],
  ): Promise<StoreCounts> {
    // The lock lasts until commit, so `receivedAt` increases in commit order
    // and a poller's `since` never passes an uncommitted incident.
    const lastReceivedAt = await lockLastReceivedAt(transaction);
    const firstReceivedAtMs = Math.max(
      clock.getTime().getTime(),
      lastReceivedAt.getTime() + 1,
    );

    const incomingRows = chunk.map(toIncidentRow);
    const storedRows = await listRelatedRows(transaction, incomingRows);
    const { changedRows, counts } = planWrites(incomingRows, storedRows);
    const rows = changedRows.map((row, index) => ({
      ...row,
      receivedAt: new Date(firstReceivedAtMs + index),
    }));
    await saveRows(transaction, rows);

    for (const row of rows) {
      const previousRow = storedRows.find(({ id }) => id === row.id);
      // A row that only moved to another event has nothing new to deliver.
      if (!previousRow || row.capcodes.length > previousRow.capcodes.length) {
        await deliveryQueue.queueDelivery(
          transaction,
          toIncident(row),
          previousRow ? toIncident(previousRow) : null,
        );
      }
    }
    return counts;
  }

  async function storeIncidents(batch: ParsedMessage[]): Promise<StoreCounts> {
    const totals = { storedCount: 0, mergedCount: 0, duplicateCount: 0 };
    if (batch.length === 0) {
      return totals;
    }
    await database.transaction().execute(async transaction => {
      for (const chunk of splitIntoChunks(batch, CHUNK_MESSAGE_COUNT)) {
        const counts = await storeChunk(transaction, chunk);
        totals.storedCount += counts.storedCount;
        totals.mergedCount += counts.mergedCount;
        totals.duplicateCount += counts.duplicateCount;
      }
    });
    return totals;
  }

  return { storeIncidents };
}
