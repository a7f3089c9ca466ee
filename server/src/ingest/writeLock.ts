import { sql } from 'kysely';
import type { Database } from '../database/database';

/**
 * Runs `write` in a transaction, one at a time across all processes. Requests
 * that write the same rows in a different order would otherwise deadlock.
 */
export async function runWithWriteLock(
  database: Database,
  write: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  const lockQuery = sql`SELECT pg_advisory_xact_lock(hashtext('source tables'))`;
  await database.transaction().execute(async transaction => {
    await lockQuery.execute(transaction);
    await write(transaction);
  });
}
