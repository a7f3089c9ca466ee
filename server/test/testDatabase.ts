import type { Pool } from 'pg';
import { createDatabase, type Database } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate';
import { createPool } from '../src/database/pool';
import { createLogger } from '../src/logger';
import { registerCleanup } from './cleanup';
import { createTemporaryDatabase } from './temporaryDatabase';

export interface TestDatabase {
  url: string;
  pool: Pool;
  database: Database;
}

/** Opens a separate pool to `url` for the current test. */
export function connectTestDatabase(url: string): TestDatabase {
  const pool = createPool(url, createLogger('silent'));
  registerCleanup(() => pool.end());
  return { url, pool, database: createDatabase(pool) };
}

export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const { url, drop } = await createTemporaryDatabase();
  registerCleanup(drop);
  return connectTestDatabase(url);
}

/** Creates a migrated database that is dropped after the current test. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createEmptyTestDatabase();
  await migrateDatabase(testDatabase.pool);
  return testDatabase;
}

/** Whether a query on the database of `pool` is waiting for a lock. */
export async function hasBlockedQuery(pool: Pool): Promise<boolean> {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount !== 0;
}
