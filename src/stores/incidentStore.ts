import { incidentSchema, type Incident } from '@torenwacht/common/incident';
import { timestampSchema } from '@torenwacht/common/time';
import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  mergeIncidents,
  pruneIncidents,
  type IncidentSource,
} from '../utils/mergeIncidents';
import { createPersistOptions } from './persistence';

/** One field, so that the cursor is never stored or restored without its list. */
const cacheSchema = v.object({
  /** Newest `dispatchedAt` first. */
  incidents: v.array(incidentSchema),
  /** Server time: the newest `receivedAt` of a completed poll. */
  lastFetchAt: v.nullable(timestampSchema),
});

interface IncidentState {
  cache: v.InferOutput<typeof cacheSchema>;
}

export const useIncidentStore = create<IncidentState>()(
  persist(
    (): IncidentState => ({ cache: { incidents: [], lastFetchAt: null } }),
    createPersistOptions<IncidentState>('incidents', { cache: cacheSchema }),
  ),
);

export function useCachedIncidents(): Incident[] {
  return useIncidentStore(state => state.cache.incidents);
}

export function getLastFetchAt(): string | null {
  return useIncidentStore.getState().cache.lastFetchAt;
}

/** Returns the incidents whose id was not cached before. */
function updateCache(
  incomingIncidents: Incident[],
  source: IncidentSource,
  lastFetchAt: string | null,
): Incident[] {
  const cachedIncidents = useIncidentStore.getState().cache.incidents;
  const incidents = pruneIncidents(
    mergeIncidents(cachedIncidents, incomingIncidents, source),
    Date.now(),
  );
  const isUnchanged =
    incomingIncidents.length === 0 &&
    incidents.length === cachedIncidents.length;
  if (isUnchanged) {
    return [];
  }
  useIncidentStore.setState({ cache: { incidents, lastFetchAt } });
  const cachedIds = new Set(cachedIncidents.map(({ id }) => id));
  return incidents.filter(({ id }) => !cachedIds.has(id));
}

/** Takes a poll's response, newest `receivedAt` first. Returns the new incidents. */
export function storePolledIncidents(incidents: Incident[]): Incident[] {
  const lastFetchAt = incidents[0]?.receivedAt ?? getLastFetchAt();
  return updateCache(incidents, 'api', lastFetchAt);
}

/** Leaves `lastFetchAt` as it is. Returns the incident if it is new. */
export function storePushedIncident(incident: Incident): Incident[] {
  return updateCache([incident], 'push', getLastFetchAt());
}

/** Applies the age limit without a poll. */
export function pruneCache(): void {
  updateCache([], 'api', getLastFetchAt());
}
