import type { Incident } from '@torenwacht/common/incident';
import { buildSearchText } from '@torenwacht/common/search';
import type { Insertable, JSONColumnType } from 'kysely';
import {
  splitIncidentRow,
  type IncidentRow,
  type MatchingFields,
} from './incidentRow';
import { listEncodedGrams } from './searchGrams';

export interface IncidentTable extends MatchingFields {
  /** The incident as clients receive it, so that a response needs no parsing. */
  document: JSONColumnType<Incident>;
  // These indexed columns are derived from `document`.
  id: string;
  eventId: string;
  receivedAt: Date;
  dispatchedAt: Date;
  searchText: string;
  searchGrams: number[];
}

/** Has one row, which every writer of incidents locks first. */
export interface IncidentStateTable {
  /** The highest `receivedAt` ever assigned, also if its row was deleted. */
  lastReceivedAt: Date;
  /** Changes with every write to the incidents table. */
  revision: string;
}

export function toColumnValues(row: IncidentRow): Insertable<IncidentTable> {
  const { incident, matchingFields } = splitIncidentRow(row);
  const searchText = buildSearchText(incident);
  return {
    document: JSON.stringify(incident),
    id: incident.id,
    eventId: incident.eventId,
    receivedAt: new Date(incident.receivedAt),
    dispatchedAt: new Date(incident.dispatchedAt),
    searchText,
    searchGrams: listEncodedGrams(searchText),
    ...matchingFields,
  };
}
