import type { IncidentRow } from './incidentRow';

export function getDispatchGapMs(
  first: IncidentRow,
  second: IncidentRow,
): number {
  return Math.abs(
    Date.parse(first.dispatchedAt) - Date.parse(second.dispatchedAt),
  );
}
