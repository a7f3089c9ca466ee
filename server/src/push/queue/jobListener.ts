import { SECOND_MS } from '@torenwacht/common/time';
import { sql } from 'kysely';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../../database/database';
import { createPeriodicTask, type PeriodicTask } from '../../periodicTask';

const CHANNEL_NAME = 'push_jobs';
/** Repeating LISTEN detects a lost connection and keeps an idle one open. */
const RENEWAL_INTERVAL_MS = 5 * SECOND_MS;

/** PostgreSQL notifies every server process when `transaction` commits. */
export async function notifyJobListeners(transaction: Database): Promise<void> {
  await sql`NOTIFY ${sql.id(CHANNEL_NAME)}`.execute(transaction);
}

/** Holds one connection of `pool` between `start` and `stop`. */
export function createJobListener(
  pool: Pool,
  logger: Logger,
  onJobsQueued: () => void,
): PeriodicTask {
  let client: PoolClient | null = null;

  function closeConnection(): void {
    client?.release(true);
    client = null;
  }

  async function listenForJobs(): Promise<void> {
    try {
      client ??= (await pool.connect()).on('notification', onJobsQueued);
      await client.query(`LISTEN ${CHANNEL_NAME}`);
    } catch (error) {
      closeConnection();
      throw error;
    }
  }

  const renewalTask = createPeriodicTask({
    name: 'Listening for push jobs',
    intervalMs: RENEWAL_INTERVAL_MS,
    runTask: listenForJobs,
    logger,
  });
  return {
    start: renewalTask.start,
    stop: () => renewalTask.stop().then(closeConnection),
  };
}
