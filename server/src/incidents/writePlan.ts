import { findEventIds } from './events';
import type { IncidentRow } from './incidentRow';
import { findMergeTarget, hasAllCapcodes, mergeRows } from './merging';

export interface StoreCounts {
  /** Messages that became a new incident. */
  storedCount: number;
  /** Messages that added capcodes to an incident. */
  mergedCount: number;
  /** Messages that added nothing. */
  duplicateCount: number;
}

interface WritePlan {
  /** The rows to insert or update, in the order of their first change. */
  changedRows: IncidentRow[];
  counts: StoreCounts;
}

/** Applies `incomingRows` one by one to a copy of `storedRows`. */
export function planWrites(
  incomingRows: IncidentRow[],
  storedRows: IncidentRow[],
): WritePlan {
  const rowsById = new Map(storedRows.map(row => [row.id, row]));
  const changedRowsById = new Map<string, IncidentRow>();
  const counts = { storedCount: 0, mergedCount: 0, duplicateCount: 0 };

  function saveRow(row: IncidentRow): void {
    rowsById.set(row.id, row);
    changedRowsById.set(row.id, row);
  }

  function addToEvent(row: IncidentRow, currentRows: IncidentRow[]): void {
    const [eventId = row.id, ...laterEventIds] = findEventIds(row, currentRows);
    const movedRows = currentRows.filter(currentRow =>
      laterEventIds.includes(currentRow.eventId),
    );
    for (const eventRow of [...movedRows, row]) {
      saveRow({ ...eventRow, eventId });
    }
  }

  for (const row of incomingRows) {
    const currentRows = [...rowsById.values()];
    const mergeTarget = findMergeTarget(row, currentRows);
    if (!mergeTarget) {
      addToEvent(row, currentRows);
      counts.storedCount += 1;
    } else if (hasAllCapcodes(mergeTarget, row)) {
      counts.duplicateCount += 1;
    } else {
      saveRow(mergeRows(mergeTarget, row));
      counts.mergedCount += 1;
    }
  }
  return { changedRows: [...changedRowsById.values()], counts };
}
