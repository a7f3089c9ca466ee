import { MAX_INCIDENT_COUNT } from '@torenwacht/common/incident';
import { coalesceCalls } from '../coalesceCalls';
import type { Database } from '../database/database';
import {
  getIncidentRevision,
  listSerializedIncidents,
  type IncidentFilter,
  type SerializedIncident,
} from './incidentQueries';

type PollFilter = Pick<IncidentFilter, 'since' | 'limit'>;

export interface PollCache {
  listIncidents(filter: PollFilter): Promise<SerializedIncident[]>;
}

/**
 * Keeps the newest MAX_INCIDENT_COUNT incidents, of which every poll result is
 * a prefix. Each poll first compares the database's revision, so the result
 * holds whatever any process had committed when the poll arrived.
 */
export function createPollCache(database: Database): PollCache {
  let cachedRevision: string | null = null;
  let cachedIncidents: SerializedIncident[] = [];

  const getNewestIncidents = coalesceCalls(async () => {
    // A commit between the two queries only causes one more reload.
    const revision = await getIncidentRevision(database);
    if (revision !== cachedRevision) {
      cachedIncidents = await listSerializedIncidents(database, {
        limit: MAX_INCIDENT_COUNT,
      });
      cachedRevision = revision;
    }
    return cachedIncidents;
  });

  return {
    async listIncidents({ since, limit }) {
      const incidents = await getNewestIncidents();
      const sinceMs = since?.getTime() ?? -Infinity;
      const endIndex = incidents.findIndex(
        ({ receivedAtMs }, index) => index === limit || receivedAtMs <= sinceMs,
      );
      return endIndex === -1 ? incidents : incidents.slice(0, endIndex);
    },
  };
}
