import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import { isUnitCapcode } from '../parser/capcodes';
import { getDispatchGapMs } from './dispatchGap';
import type { IncidentRow } from './incidentRow';

const SAME_SOURCE_WINDOW_MS = 120 * SECOND_MS;
const CROSS_SOURCE_WINDOW_MS = 15 * MINUTE_MS;

/**
 * A bridge warning takes its location from a capcode, so equal texts can still
 * have different locations.
 */
function hasSameLocation(first: IncidentRow, second: IncidentRow): boolean {
  return (
    (first.place !== null || first.street !== null) &&
    first.place === second.place &&
    first.street === second.street &&
    first.siteName === second.siteName
  );
}

function hasSameFrame(first: IncidentRow, second: IncidentRow): boolean {
  return first.frame !== null && first.frame === second.frame;
}

function hasSharedUnit(first: IncidentRow, second: IncidentRow): boolean {
  return first.capcodes.some(
    capcode => isUnitCapcode(capcode) && second.capcodes.includes(capcode),
  );
}

function isSameIncident(first: IncidentRow, second: IncidentRow): boolean {
  const windowMs =
    first.source === second.source
      ? SAME_SOURCE_WINDOW_MS
      : CROSS_SOURCE_WINDOW_MS;
  return (
    first.textKey === second.textKey &&
    getDispatchGapMs(first, second) <= windowMs &&
    (hasSameLocation(first, second) ||
      hasSameFrame(first, second) ||
      hasSharedUnit(first, second))
  );
}

export function hasAllCapcodes(
  storedRow: IncidentRow,
  row: IncidentRow,
): boolean {
  return row.capcodes.every(capcode => storedRow.capcodes.includes(capcode));
}

/**
 * Finds the stored incident that `row` repeats. One that already has all its
 * capcodes precedes the nearest in time, so that a replay changes nothing.
 */
export function findMergeTarget(
  row: IncidentRow,
  storedRows: IncidentRow[],
): IncidentRow | undefined {
  const candidates = storedRows
    .filter(stored => stored.id === row.id || isSameIncident(stored, row))
    .sort((a, b) => getDispatchGapMs(a, row) - getDispatchGapMs(b, row));
  return (
    candidates.find(candidate => hasAllCapcodes(candidate, row)) ??
    candidates[0]
  );
}

/** Counts the fields that a capcode can supply when the text lacks them. */
function countKnownFields({ service, place, siteName }: IncidentRow): number {
  return [service !== 'unknown', place, siteName].filter(Boolean).length;
}

/**
 * Unites the capcodes under the identity of `storedRow`. The parsed fields come
 * from `row` only if it has more known fields.
 */
export function mergeRows(
  storedRow: IncidentRow,
  row: IncidentRow,
): IncidentRow {
  const { id, eventId, dispatchedAt, source, frame } = storedRow;
  return {
    ...(countKnownFields(row) > countKnownFields(storedRow) ? row : storedRow),
    id,
    eventId,
    dispatchedAt,
    source,
    frame,
    capcodes: [...new Set([...storedRow.capcodes, ...row.capcodes])],
  };
}
