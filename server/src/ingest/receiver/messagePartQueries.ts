import { hash } from 'node:crypto';
import { MINUTE_MS } from '@torenwacht/common/time';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { SourceTables } from '../sourceTables';
import { runWithWriteLock } from '../writeLock';
import type { MessagePart } from './messageParts';

/** Joined parts stay this long, so that a retried line is recognized. */
const RETENTION_MS = 15 * MINUTE_MS;

export type StoredPart = Selectable<SourceTables['messageParts']>;

/** Returns the `lineHash` of each part, also of those stored earlier. */
export async function insertParts(
  database: Database,
  parts: MessagePart[],
): Promise<Set<string>> {
  if (parts.length === 0) {
    return new Set();
  }
  const rows = parts.map(part => {
    const { sourceTime, flag, frame, capcodes, text } = part;
    const line = JSON.stringify([sourceTime, flag, frame, capcodes, text]);
    return { ...part, lineHash: hash('sha256', line) };
  });
  // One JSON parameter, because a backlog exceeds the 65,535 of a statement.
  const query = sql`
    INSERT INTO message_parts
      (line_hash, flag, frame, capcodes, text, source_time, dispatched_at)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS part (
      "lineHash" text, flag text, frame text, capcodes text[], text text,
      "sourceTime" timestamptz, "dispatchedAt" timestamptz
    )
    ON CONFLICT DO NOTHING
  `;
  await runWithWriteLock(database, transaction => query.execute(transaction));
  return new Set(rows.map(({ lineHash }) => lineHash));
}

/** Returns the unjoined parts, and the joined ones that they may belong to. */
export function listCandidateParts(database: Database): Promise<StoredPart[]> {
  const earliestTime = sql<Date>`(
    SELECT min(source_time) - INTERVAL '2 minutes'
    FROM message_parts WHERE NOT is_joined
  )`;
  return database
    .selectFrom('messageParts')
    .selectAll()
    .where('sourceTime', '>=', earliestTime)
    .orderBy('id')
    .execute();
}

export async function markPartsJoined(
  database: Database,
  parts: StoredPart[],
): Promise<void> {
  if (parts.length === 0) {
    return;
  }
  const query = sql`
    UPDATE message_parts SET is_joined = true
    WHERE id = ANY(${parts.map(({ id }) => id)}) AND NOT is_joined
  `;
  await runWithWriteLock(database, transaction => query.execute(transaction));
}

/** `oldestLineMs` is the time of the oldest line that can still be retried. */
export async function deleteExpiredParts(
  database: Database,
  oldestLineMs: number,
): Promise<void> {
  await database
    .deleteFrom('messageParts')
    .where('isJoined', '=', true)
    .where('dispatchedAt', '<', new Date(oldestLineMs - RETENTION_MS))
    .execute();
}
