import type { IncidentRow } from './incidentRow';

export function getDispatchGapMs(
  first: IncidentRow,
  second: IncidentRow,
): number {
  return Math.abs(first.dispatchedAt.getTime() - second.dispatchedAt.getTime());
}
