import type { Incident } from '@torenwacht/common/incident';
import type { PushPlatform } from '@torenwacht/common/subscription';
import { SECOND_MS } from '@torenwacht/common/time';
import { CompiledQuery, sql } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../../database/database';
import type { RecipientBatch } from '../../subscriptions/recipientQueries';
import { SEND_TIMEOUT_MS } from '../pushSender';

/** An active job this old belongs to a process that died, and runs again. */
const JOB_TIMEOUT_SECONDS = SEND_TIMEOUT_MS / SECOND_MS + 10;
const MAINTENANCE_INTERVAL_SECONDS = 3;
/** For a job that threw or timed out. A provider's fault queues a new job. */
const JOB_RETRY_OPTIONS = { retryLimit: 10, retryDelay: 1 };

/** One incident for one batch of the subscribers of one platform. */
export interface DeliveryJob {
  platform: PushPlatform;
  incident: Incident;
  /** The version before a merge, whose subscribers already have the push. */
  previousIncident: Incident | null;
  batch: RecipientBatch;
  retryCount: number;
}

/** Retries have their own queue, so that they never occupy an alarm's worker. */
export function getQueueNames(
  platform: PushPlatform,
): Record<'initial' | 'retry', string> {
  return { initial: `push-${platform}`, retry: `push-${platform}-retry` };
}

export function createJobStore(pool: Pool, logger: Logger): PgBoss {
  const jobStore = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    expireInSeconds: JOB_TIMEOUT_SECONDS,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    ...JOB_RETRY_OPTIONS,
  });
  jobStore.on('error', error => {
    logger.warn({ err: error }, 'Job maintenance failed');
  });
  return jobStore;
}

/** Installs pg-boss's schema and the queues, and starts its maintenance. */
export function startJobStore(
  jobStore: PgBoss,
  database: Database,
  queueNames: string[],
): Promise<void> {
  return database.transaction().execute(async transaction => {
    // Two processes that create the same queue at once would deadlock.
    await sql`SELECT pg_advisory_xact_lock(hashtext('push_queues'))`.execute(
      transaction,
    );
    await jobStore.start();
    for (const queueName of queueNames) {
      await jobStore.createQueue(queueName);
    }
  });
}

/** Lets pg-boss run its statements inside `transaction`. */
export function toJobConnection(transaction: Database): PgBoss.Db {
  return {
    executeSql: (text, values) =>
      transaction.executeQuery(CompiledQuery.raw(text, values)),
  };
}
