import type { Incident } from '@torenwacht/common/incident';
import { buildSearchText } from '@torenwacht/common/search';
import { normalizeText } from '@torenwacht/common/text';
import type { MessageSource, PagerMessage } from '../ingest/pagerMessage';
import { getLocationKey } from './events';
import { listEncodedGrams } from './searchGrams';

export interface ParsedMessage {
  incident: Incident;
  message: PagerMessage;
}

/** The columns that clients receive. */
export interface IncidentColumns extends Omit<
  Incident,
  'receivedAt' | 'dispatchedAt'
> {
  receivedAt: Date;
  dispatchedAt: Date;
}

export interface IncidentRow extends IncidentColumns {
  /** The source and the radio frame of the first message. */
  source: MessageSource;
  frame: string | null;
  /** Only rows with the same `textKey` merge. */
  textKey: string;
  /** Only rows with the same `locationKey` form an event. */
  locationKey: string | null;
  searchText: string;
  searchGrams: number[];
}

/** The only row of its table. Every writer of incidents locks it first. */
export interface IncidentStateRow {
  /** The highest `receivedAt` ever assigned, also if its row was deleted. */
  lastReceivedAt: Date;
  /** Changes with every write to the incidents table. */
  revision: string;
}

export function toIncidentRow({
  incident,
  message,
}: ParsedMessage): IncidentRow {
  const searchText = buildSearchText(incident);
  return {
    ...incident,
    receivedAt: new Date(incident.receivedAt),
    dispatchedAt: new Date(incident.dispatchedAt),
    source: message.source,
    frame: message.frame,
    textKey: normalizeText(incident.rawText),
    locationKey: getLocationKey(incident),
    searchText,
    searchGrams: listEncodedGrams(searchText),
  };
}

export function toIncident(row: IncidentColumns): Incident {
  return {
    id: row.id,
    eventId: row.eventId,
    receivedAt: row.receivedAt.toISOString(),
    dispatchedAt: row.dispatchedAt.toISOString(),
    rawText: row.rawText,
    readableText: row.readableText,
    service: row.service,
    priority: row.priority,
    incidentType: row.incidentType,
    messageType: row.messageType,
    escalationLevel: row.escalationLevel,
    gripLevel: row.gripLevel,
    place: row.place,
    municipality: row.municipality,
    street: row.street,
    siteName: row.siteName,
    isOutsideProvince: row.isOutsideProvince,
    lat: row.lat,
    lon: row.lon,
    locationPrecision: row.locationPrecision,
    capcodes: row.capcodes,
    vehicleNumbers: row.vehicleNumbers,
  };
}
