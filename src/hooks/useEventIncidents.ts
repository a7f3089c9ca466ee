import type { Incident } from '@torenwacht/common/incident';
import { useCallback } from 'react';
import { useCachedIncidents } from '../stores/incidentStore';
import { mergeIncidents } from '../utils/mergeIncidents';
import { useRequest } from './useRequest';
import { useServices } from './useServices';

/** Returns an event's messages from the cache and the server, newest first. */
export function useEventIncidents(eventId: string): Incident[] {
  const { apiClient } = useServices();
  const cachedIncidents = useCachedIncidents().filter(
    incident => incident.eventId === eventId,
  );
  const { data: serverIncidents = [] } = useRequest(
    useCallback(
      () => apiClient.fetchEventIncidents(eventId),
      [apiClient, eventId],
    ),
  );
  return mergeIncidents(cachedIncidents, serverIncidents, 'api');
}
