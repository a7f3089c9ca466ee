import { Migrator, type Migration } from 'kysely';
import type { Pool } from 'pg';
import { createDatabase } from './database';
import * as incidents from './migrations/001_incidents';
import * as sources from './migrations/002_sources';
import * as units from './migrations/003_units';
import * as subscriptions from './migrations/004_subscriptions';
import * as adReports from './migrations/005_adReports';

/** Applied in name order. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_incidents': incidents,
  '002_sources': sources,
  '003_units': units,
  '004_subscriptions': subscriptions,
  '005_adReports': adReports,
};

/**
 * Applies the pending migrations in one transaction. Kysely holds an advisory
 * lock meanwhile, so several processes can start together.
 */
export async function migrateDatabase(
  pool: Pool,
  migrations = MIGRATIONS,
): Promise<void> {
  const migrator = new Migrator({
    db: createDatabase(pool).withoutPlugins(),
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
