import type { Incident } from '@torenwacht/common/incident';
import { buildIncident } from '../../dev/fixtures/buildIncident';
import { systemClock, type Clock } from '../src/clock';
import type { Database } from '../src/database/database';
import { listIncidents } from '../src/incidents/incidentQueries';
import type { ParsedMessage } from '../src/incidents/incidentRow';
import { createIncidentWriter } from '../src/incidents/incidentWriter';
import type { StoreCounts } from '../src/incidents/writePlan';
import type { PagerMessage } from '../src/ingest/pagerMessage';

export const BASE_TIME = '2026-01-01T12:00:00.000Z';

export interface MessageOverrides
  extends Partial<Incident>, Partial<Pick<PagerMessage, 'source' | 'frame'>> {
  /** The time from BASE_TIME to `dispatchedAt`. */
  offsetMs?: number;
}

export function buildParsedMessage({
  offsetMs = 0,
  source = 'receiver',
  frame = null,
  ...overrides
}: MessageOverrides): ParsedMessage {
  const incident = buildIncident({
    dispatchedAt: new Date(Date.parse(BASE_TIME) + offsetMs).toISOString(),
    ...overrides,
  });
  const message = {
    text: incident.rawText,
    capcodes: incident.capcodes,
    dispatchedAt: new Date(incident.dispatchedAt),
    source,
    frame,
  };
  return { incident, message };
}

/** Stores `messages` as one batch, without queueing deliveries. */
export function storeMessages(
  database: Database,
  messages: MessageOverrides[],
  clock: Clock = systemClock,
): Promise<StoreCounts> {
  const deliveryQueue = { queueDelivery: async () => undefined };
  const writer = createIncidentWriter({ database, clock, deliveryQueue });
  return writer.storeIncidents(messages.map(buildParsedMessage));
}

/** Builds messages that neither merge nor share an event. */
export function buildUnrelatedMessages(ids: string[]): MessageOverrides[] {
  return ids.map(id => ({ id, rawText: `Message ${id}`, street: null }));
}

export function listAllIncidents(database: Database): Promise<Incident[]> {
  return listIncidents(database, { limit: Number.MAX_SAFE_INTEGER });
}

export function getIds(incidents: Incident[]): string[] {
  return incidents.map(({ id }) => id);
}
