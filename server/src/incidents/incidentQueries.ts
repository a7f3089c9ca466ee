import { incidentSchema, type Incident } from '@torenwacht/common/incident';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../database/database';
import { splitIntoChunks } from '../splitIntoChunks';
import { EVENT_WINDOW_MS } from './events';
import { toIncident, type IncidentRow } from './incidentRow';
import { buildSearchCondition } from './searchCondition';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_ROW_COUNT = 500;
const INCIDENT_COLUMNS = v.keyof(incidentSchema).options;

export interface IncidentFilter {
  /** Only incidents with a later `receivedAt`. */
  since?: Date;
  eventId?: string;
  /** Normalized words that must all occur. */
  searchTerms?: string[];
  limit: number;
}

/** Lists the matching incidents, the newest `receivedAt` first. */
export async function listIncidents(
  database: Database,
  { since, eventId, searchTerms = [], limit }: IncidentFilter,
): Promise<Incident[]> {
  let query = database.selectFrom('incidents').select(INCIDENT_COLUMNS);
  if (since !== undefined) {
    query = query.where('receivedAt', '>', since);
  }
  if (eventId !== undefined) {
    query = query.where('eventId', '=', eventId);
  }
  for (const term of searchTerms) {
    query = query.where(buildSearchCondition(term));
  }
  const rows = await query.orderBy('receivedAt', 'desc').limit(limit).execute();
  return rows.map(toIncident);
}

export async function findIncident(
  database: Database,
  id: string,
): Promise<Incident | null> {
  const row = await database
    .selectFrom('incidents')
    .select(INCIDENT_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? toIncident(row) : null;
}

export async function getIncidentRevision(database: Database): Promise<string> {
  const { revision } = await database
    .selectFrom('incidentState')
    .select('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/**
 * Blocks other writers until `transaction` ends, and returns the highest
 * `receivedAt` so far.
 */
export async function lockLastReceivedAt(transaction: Database): Promise<Date> {
  const { lastReceivedAt } = await transaction
    .selectFrom('incidentState')
    .select('lastReceivedAt')
    .forUpdate()
    .executeTakeFirstOrThrow();
  return lastReceivedAt;
}

/**
 * Lists the stored rows that one of `rows` can merge or share an event with,
 * together with the later rows of their events, which may have to change event.
 */
export function listRelatedRows(
  transaction: Database,
  rows: IncidentRow[],
): Promise<IncidentRow[]> {
  const timesMs = rows.map(row => row.dispatchedAt.getTime());
  const startTime = new Date(Math.min(...timesMs) - EVENT_WINDOW_MS);
  const endTime = new Date(Math.max(...timesMs) + EVENT_WINDOW_MS);
  const eventIds = sql<string>`(
    SELECT event_id FROM incidents
    WHERE dispatched_at BETWEEN ${startTime} AND ${endTime}
      AND (id = ANY(${rows.map(row => row.id)})
        OR text_key = ANY(${rows.map(row => row.textKey)})
        OR location_key = ANY(${rows.map(row => row.locationKey)}))
  )`;
  return transaction
    .selectFrom('incidents')
    .selectAll()
    .where('eventId', 'in', eventIds)
    .where('dispatchedAt', '>=', startTime)
    .orderBy('receivedAt')
    .execute();
}

/** Inserts or replaces `rows`, which are in ascending `receivedAt` order. */
export async function saveRows(
  transaction: Database,
  rows: IncidentRow[],
): Promise<void> {
  const lastRow = rows.at(-1);
  if (!lastRow) {
    return;
  }
  const replacements = Object.fromEntries(
    Object.keys(lastRow).map(column => [column, sql.ref(`excluded.${column}`)]),
  );
  for (const chunk of splitIntoChunks(rows, INSERT_ROW_COUNT)) {
    await transaction
      .insertInto('incidents')
      .values(chunk)
      .onConflict(conflict => conflict.column('id').doUpdateSet(replacements))
      .execute();
  }
  await transaction
    .updateTable('incidentState')
    .set({ lastReceivedAt: lastRow.receivedAt })
    .execute();
}

/** Returns the number of deleted incidents. */
export async function deleteIncidentsReceivedBefore(
  database: Database,
  cutoffTime: Date,
): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('incidents')
    .where('receivedAt', '<', cutoffTime)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
