import type { Incident } from '@torenwacht/common/incident';
import { useCallback } from 'react';
import { useIncidentStore } from '../stores/incidentStore';
import { useRequest, type RequestResult } from './useRequest';
import { useServices } from './useServices';

/** Reads the cache, else the server. The data is null for a deleted incident. */
export function useIncident(
  incidentId: string,
): RequestResult<Incident | null> {
  const { apiClient } = useServices();
  const cachedIncident = useIncidentStore(state =>
    state.cache.incidents.find(({ id }) => id === incidentId),
  );
  const fetchIncident = useCallback(
    () => apiClient.fetchIncident(incidentId),
    [apiClient, incidentId],
  );
  const result = useRequest(cachedIncident ? null : fetchIncident);
  return cachedIncident
    ? { status: 'succeeded', data: cachedIncident }
    : result;
}
