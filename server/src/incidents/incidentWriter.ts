import type { Incident } from '@torenwacht/common/incident';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import {
  listRelatedRows,
  lockLastReceivedAt,
  saveRows,
} from './incidentQueries';
import {
  splitIncidentRow,
  toIncidentRow,
  type IncidentRow,
  type ParsedMessage,
} from './incidentRow';
import { planWrites, type StoreCounts } from './writePlan';

export interface DeliveryQueue {
  /** `previousIncident` is the version before a merge, or null if it is new. */
  queueDelivery(
    transaction: Database,
    incident: Incident,
    previousIncident: Incident | null,
  ): Promise<void>;
}

export interface IncidentWriter {
  /**
   * Stores `batch` and queues its deliveries in one transaction. Other writers
   * wait meanwhile, so a batch should hold a few hundred messages at most.
   */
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
  function assignReceivedAt(
    rows: IncidentRow[],
    lastReceivedAt: Date,
  ): IncidentRow[] {
    const firstTimeMs = Math.max(
      clock.getCurrentDate().getTime(),
      lastReceivedAt.getTime() + 1,
    );
    return rows.map((row, index) => ({
      ...row,
      receivedAt: new Date(firstTimeMs + index).toISOString(),
    }));
  }

  async function queueDeliveries(
    transaction: Database,
    savedRows: IncidentRow[],
    previousRows: IncidentRow[],
  ): Promise<void> {
    for (const row of savedRows) {
      const previousRow = previousRows.find(({ id }) => id === row.id);
      // A row that only moved to another event has nothing new to deliver.
      if (!previousRow || row.capcodes.length > previousRow.capcodes.length) {
        await deliveryQueue.queueDelivery(
          transaction,
          splitIncidentRow(row).incident,
          previousRow ? splitIncidentRow(previousRow).incident : null,
        );
      }
    }
  }

  async function storeIncidents(batch: ParsedMessage[]): Promise<StoreCounts> {
    if (batch.length === 0) {
      return { storedCount: 0, mergedCount: 0, duplicateCount: 0 };
    }
    const incomingRows = batch.map(toIncidentRow);
    return database.transaction().execute(async transaction => {
      // The lock lasts until commit, so `receivedAt` increases in commit order
      // and a poller's `since` never passes an uncommitted incident.
      const lastReceivedAt = await lockLastReceivedAt(transaction);
      const storedRows = await listRelatedRows(transaction, incomingRows);
      const { changedRows, counts } = planWrites(incomingRows, storedRows);
      const savedRows = assignReceivedAt(changedRows, lastReceivedAt);
      await saveRows(transaction, savedRows);
      await queueDeliveries(transaction, savedRows, storedRows);
      return counts;
    });
  }

  return { storeIncidents };
}
