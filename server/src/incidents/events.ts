import type { Incident } from '@torenwacht/common/incident';
import { normalizeText } from '@torenwacht/common/text';
import { MINUTE_MS } from '@torenwacht/common/time';
import { getDispatchGapMs } from './dispatchGap';
import type { IncidentRow } from './incidentRow';

/** The longest gap between consecutive messages of one event. */
export const EVENT_WINDOW_MS = 90 * MINUTE_MS;

const ROAD_POSITION_PATTERN = /^[AN]\d+\b.*, km \d/;

/** Returns null without a street or road position: a place is not an event. */
export function getLocationKey({ place, street }: Incident): string | null {
  if (street === null) {
    return null;
  }
  // The A7 and the N7 are one road with one series of markers.
  const streetKey = normalizeText(street).replace(/^a(?=\d+\b)/, 'n');
  // A marker is unique, and services name different places near a boundary.
  if (ROAD_POSITION_PATTERN.test(street)) {
    return streetKey;
  }
  return place === null ? null : `${normalizeText(place)}|${streetKey}`;
}

/**
 * Returns the ids of the events that `row` belongs to, the earliest first. There
 * are two when a late message closes the gap between two events.
 */
export function findEventIds(
  row: IncidentRow,
  storedRows: IncidentRow[],
): string[] {
  if (row.locationKey === null) {
    return [];
  }
  const eventIds = storedRows
    .filter(
      storedRow =>
        storedRow.locationKey === row.locationKey &&
        getDispatchGapMs(storedRow, row) <= EVENT_WINDOW_MS,
    )
    .sort((a, b) => Date.parse(a.dispatchedAt) - Date.parse(b.dispatchedAt))
    .map(({ eventId }) => eventId);
  return [...new Set(eventIds)];
}
