import { MAX_INCIDENT_COUNT, type Incident } from '@torenwacht/common/incident';
import { DAY_MS } from '@torenwacht/common/time';

/** A push may carry shortened texts, so it loses a tie against an API record. */
export type IncidentSource = 'api' | 'push';

const MAX_CACHE_AGE_MS = 7 * DAY_MS;

function shouldReplace(
  existing: Incident,
  incoming: Incident,
  source: IncidentSource,
): boolean {
  const differenceMs =
    Date.parse(incoming.receivedAt) - Date.parse(existing.receivedAt);
  return source === 'api' ? differenceMs >= 0 : differenceMs > 0;
}

function compareNewestFirst(first: Incident, second: Incident): number {
  return (
    Date.parse(second.dispatchedAt) - Date.parse(first.dispatchedAt) ||
    Date.parse(second.receivedAt) - Date.parse(first.receivedAt)
  );
}

/** Merges by `id` and sorts newest first. Unchanged records keep their identity. */
export function mergeIncidents(
  existingIncidents: Incident[],
  incomingIncidents: Incident[],
  source: IncidentSource,
): Incident[] {
  const incidentsById = new Map(
    existingIncidents.map(incident => [incident.id, incident]),
  );
  for (const incoming of incomingIncidents) {
    const existing = incidentsById.get(incoming.id);
    if (!existing || shouldReplace(existing, incoming, source)) {
      incidentsById.set(incoming.id, incoming);
    }
  }
  return [...incidentsById.values()].sort(compareNewestFirst);
}

/** Applies the cache's age and size limits to a list sorted newest first. */
export function pruneIncidents(
  incidents: Incident[],
  nowMs: number,
): Incident[] {
  return incidents
    .slice(0, MAX_INCIDENT_COUNT)
    .filter(
      ({ dispatchedAt }) =>
        nowMs - Date.parse(dispatchedAt) <= MAX_CACHE_AGE_MS,
    );
}
