import type { Logger } from 'pino';
import { getErrorMessage } from '../errorMessage';
import { migrateDatabase } from './migrate';
import { isDatabaseOutage } from './outage';
import { createPool } from './pool';

const NO_QUERY_TIMEOUT = 0;

function describeFailure(databaseUrl: string, error: Error): string {
  const { host, pathname } = new URL(databaseUrl);
  const cause = `${host}${pathname}: ${getErrorMessage(error)}`;
  return isDatabaseOutage(error)
    ? `Cannot connect to PostgreSQL at ${cause}. Check that it runs and that DATABASE_URL is correct.`
    : `Cannot migrate the database at ${cause}`;
}

/** Migrates the database when a command starts. Errors are one line each. */
export async function prepareDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const pool = createPool(databaseUrl, logger, NO_QUERY_TIMEOUT);
  try {
    await migrateDatabase(pool);
  } catch (error) {
    throw new Error(describeFailure(databaseUrl, error as Error), {
      cause: error,
    });
  } finally {
    await pool.end();
  }
}
