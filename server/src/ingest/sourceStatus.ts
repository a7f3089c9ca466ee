import type { Database } from '../database/database';
import type { SourceTables } from './sourceTables';

export type SourceStatus = SourceTables['sourceStatuses'];

/** Never moves `lastMessageAt` back, so an old log does not show as an outage. */
export async function recordSourceStatus(
  database: Database,
  { source, lastMessageAt }: SourceStatus,
): Promise<void> {
  await database
    .insertInto('sourceStatuses')
    .values({ source, lastMessageAt })
    .onConflict(conflict =>
      conflict
        .column('source')
        .doUpdateSet({ lastMessageAt })
        .where('sourceStatuses.lastMessageAt', '<', lastMessageAt),
    )
    .execute();
}

export function listSourceStatuses(
  database: Database,
): Promise<SourceStatus[]> {
  return database
    .selectFrom('sourceStatuses')
    .selectAll()
    .orderBy('lastMessageAt', 'desc')
    .execute();
}
