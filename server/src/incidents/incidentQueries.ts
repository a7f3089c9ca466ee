import type { Incident } from '@torenwacht/common/incident';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/database';
import { splitIntoChunks } from '../splitIntoChunks';
import { EVENT_WINDOW_MS } from './events';
import type { IncidentRow } from './incidentRow';
import { toColumnValues } from './incidentTables';
import { buildSearchCondition } from './searchCondition';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_ROW_COUNT = 500;

export interface IncidentFilter {
  /** Only incidents with a later `receivedAt`. */
  since?: Date;
  eventId?: string;
  /** Normalized words that must all occur. */
  searchTerms?: string[];
  limit: number;
}

export interface SerializedIncident {
  json: string;
  receivedAtMs: number;
}

/** Selects the matching incidents, the newest `receivedAt` first. */
function buildListQuery(
  database: Database,
  { since, eventId, searchTerms = [], limit }: IncidentFilter,
): SelectQueryBuilder<Tables, 'incidents', object> {
  let query = database.selectFrom('incidents');
  if (since !== undefined) {
    query = query.where('receivedAt', '>', since);
  }
  if (eventId !== undefined) {
    query = query.where('eventId', '=', eventId);
  }
  for (const term of searchTerms) {
    query = query.where(buildSearchCondition(term));
  }
  return query.orderBy('receivedAt', 'desc').limit(limit);
}

export async function listIncidents(
  database: Database,
  filter: IncidentFilter,
): Promise<Incident[]> {
  const rows = await buildListQuery(database, filter)
    .select('document')
    .execute();
  return rows.map(({ document }) => document);
}

export function listSerializedIncidents(
  database: Database,
  filter: IncidentFilter,
): Promise<SerializedIncident[]> {
  // The subquery keeps the conversions off the rows beyond the limit.
  const page = buildListQuery(database, filter).select([
    'document',
    'receivedAt',
  ]);
  return database
    .selectFrom(page.as('page'))
    .select([
      sql<string>`document::text`.as('json'),
      sql<number>`round(date_part('epoch', received_at) * 1000)`.as(
        'receivedAtMs',
      ),
    ])
    .orderBy('receivedAt', 'desc')
    .execute();
}

export async function findIncident(
  database: Database,
  id: string,
): Promise<Incident | null> {
  const row = await database
    .selectFrom('incidents')
    .select('document')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.document ?? null;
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
export async function listRelatedRows(
  transaction: Database,
  rows: IncidentRow[],
): Promise<IncidentRow[]> {
  const timesMs = rows.map(row => Date.parse(row.dispatchedAt));
  const startTime = new Date(Math.min(...timesMs) - EVENT_WINDOW_MS);
  const endTime = new Date(Math.max(...timesMs) + EVENT_WINDOW_MS);
  const eventIds = sql<string>`(
    SELECT event_id FROM incidents
    WHERE dispatched_at BETWEEN ${startTime} AND ${endTime}
      AND (id = ANY(${rows.map(row => row.id)})
        OR text_key = ANY(${rows.map(row => row.textKey)})
        OR location_key = ANY(${rows.map(row => row.locationKey)}))
  )`;
  const relatedRows = await transaction
    .selectFrom('incidents')
    .select(['document', 'source', 'frame', 'textKey', 'locationKey'])
    .where('eventId', 'in', eventIds)
    .where('dispatchedAt', '>=', startTime)
    .orderBy('receivedAt')
    .execute();
  return relatedRows.map(({ document, ...matchingFields }) => ({
    ...document,
    ...matchingFields,
  }));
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
    Object.keys(toColumnValues(lastRow)).map(column => [
      column,
      sql.ref(`excluded.${column}`),
    ]),
  );
  for (const chunk of splitIntoChunks(rows, INSERT_ROW_COUNT)) {
    await transaction
      .insertInto('incidents')
      .values(chunk.map(toColumnValues))
      .onConflict(conflict => conflict.column('id').doUpdateSet(replacements))
      .execute();
  }
  await transaction
    .updateTable('incidentState')
    .set({ lastReceivedAt: new Date(lastRow.receivedAt) })
    .execute();
}

export async function deleteIncidentsReceivedBefore(
  database: Database,
  cutoffTime: Date,
): Promise<void> {
  await database
    .deleteFrom('incidents')
    .where('receivedAt', '<', cutoffTime)
    .execute();
}
