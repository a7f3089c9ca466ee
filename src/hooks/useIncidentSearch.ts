import type { Incident } from '@torenwacht/common/incident';
import { splitSearchTerms } from '@torenwacht/common/search';
import { useCallback, useMemo } from 'react';
import { useCachedIncidents } from '../stores/incidentStore';
import { filterByTerms } from '../utils/filterIncidents';
import { mergeIncidents } from '../utils/mergeIncidents';
import { useRequest, type RequestResult } from './useRequest';
import { useServices } from './useServices';

interface IncidentSearch {
  terms: string[];
  incidents: Incident[];
  serverStatus: RequestResult<Incident[]>['status'];
}

/** Returns the cache's matches at once, and adds the server's when they arrive. */
export function useIncidentSearch(query: string): IncidentSearch {
  const { apiClient } = useServices();
  const cachedIncidents = useCachedIncidents();
  const terms = useMemo(() => splitSearchTerms(query), [query]);
  const { status, data: serverMatches } = useRequest(
    useCallback(() => apiClient.searchIncidents(query), [apiClient, query]),
  );
  const incidents = useMemo(
    () =>
      mergeIncidents(
        filterByTerms(cachedIncidents, terms),
        serverMatches ?? [],
        'api',
      ),
    [cachedIncidents, serverMatches, terms],
  );
  return { terms, incidents, serverStatus: status };
}
