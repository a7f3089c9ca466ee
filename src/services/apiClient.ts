import { healthSchema, type Health } from '@torenwacht/common/health';
import {
  MAX_INCIDENT_COUNT,
  incidentSchema,
  type Incident,
} from '@torenwacht/common/incident';
import type { Subscription } from '@torenwacht/common/subscription';
import { unitCodeSchema, type UnitCode } from '@torenwacht/common/units';
import { isAxiosError, type AxiosInstance } from 'axios';
import * as v from 'valibot';
import { createListSchema } from '../utils/createListSchema';

export interface ApiClient {
  /** Returns the incidents received after `since`, newest `receivedAt` first. */
  fetchIncidents(since: string | null): Promise<Incident[]>;
  searchIncidents(query: string): Promise<Incident[]>;
  fetchEventIncidents(eventId: string): Promise<Incident[]>;
  /** Returns null when the server no longer has the incident. */
  fetchIncident(incidentId: string): Promise<Incident | null>;
  fetchUnits(): Promise<UnitCode[]>;
  fetchHealth(): Promise<Health>;
  putSubscription(subscription: Subscription): Promise<void>;
  deleteSubscription(installId: string): Promise<void>;
  requestTestAlarm(installId: string): Promise<void>;
}

const incidentListSchema = createListSchema(incidentSchema);
const unitTableSchema = v.pipe(v.array(unitCodeSchema), v.nonEmpty());

export function hasHttpStatus(error: unknown, status: number): boolean {
  return isAxiosError(error) && error.response?.status === status;
}

export function createApiClient(httpClient: AxiosInstance): ApiClient {
  async function fetchValidated<Output>(
    schema: v.GenericSchema<unknown, Output>,
    path: string,
    params?: object,
  ): Promise<Output> {
    const response = await httpClient.get<unknown>(path, { params });
    return v.parse(schema, response.data);
  }

  function fetchIncidentList(params: object): Promise<Incident[]> {
    return fetchValidated(incidentListSchema, '/incidents', {
      ...params,
      limit: MAX_INCIDENT_COUNT,
    });
  }

  return {
    fetchIncidents: since => fetchIncidentList({ since }),
    searchIncidents: query => fetchIncidentList({ q: query }),
    fetchEventIncidents: eventId => fetchIncidentList({ eventId }),
    async fetchIncident(incidentId) {
      const path = `/incidents/${encodeURIComponent(incidentId)}`;
      try {
        return await fetchValidated(incidentSchema, path);
      } catch (error) {
        if (hasHttpStatus(error, 404)) {
          return null;
        }
        throw error;
      }
    },
    fetchUnits: () => fetchValidated(unitTableSchema, '/units'),
    fetchHealth: () => fetchValidated(healthSchema, '/health'),
    async putSubscription(subscription) {
      await httpClient.put('/subscription', subscription);
    },
    async deleteSubscription(installId) {
      await httpClient.delete('/subscription', { data: { installId } });
    },
    async requestTestAlarm(installId) {
      await httpClient.post('/subscription/test', { installId });
    },
  };
}
