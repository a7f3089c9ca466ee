import type { Incident } from '@torenwacht/common/incident';
import type { PushPlatform } from '@torenwacht/common/subscription';
import { SECOND_MS } from '@torenwacht/common/time';
import type { UnitIndex } from '@torenwacht/common/units';
import type PgBoss from 'pg-boss';
import type { Database } from '../database/database';
import { listRecipientBatches } from '../subscriptions/recipientQueries';
import { getPushExpiry } from './notification';
import { notifyJobListeners } from './queue/jobListener';
import {
  getQueueNames,
  toJobConnection,
  type DeliveryJob,
} from './queue/jobStore';
import { selectPushGroups } from './recipientSelection';
import { planRetries } from './retryPlan';
import {
  listIdsWithStatus,
  sendPushes,
  type SendDependencies,
} from './sendPushes';

/** Subscribers per job. A crash repeats at most the jobs that were active. */
export const BATCH_SIZE = 500;

export interface DeliveryDependencies extends SendDependencies {
  jobStore: PgBoss;
  platforms: PushPlatform[];
  getUnitIndex: () => UnitIndex;
}

/** In a backlog, a priority 1 dispatch precedes the other messages. */
function getJobPriority({ messageType, priority }: Incident): number {
  return messageType === 'dispatch' && priority === 1 ? 1 : 0;
}

export async function queueDeliveryJobs(
  { jobStore, platforms, clock }: DeliveryDependencies,
  transaction: Database,
  versions: Pick<DeliveryJob, 'incident' | 'previousIncident'>,
): Promise<void> {
  if (clock.getCurrentDate() > getPushExpiry(versions.incident)) {
    return;
  }
  const jobs: PgBoss.JobInsert<DeliveryJob>[] = [];
  for (const platform of platforms) {
    const batches = await listRecipientBatches(
      transaction,
      platform,
      BATCH_SIZE,
    );
    for (const batch of batches) {
      jobs.push({
        name: getQueueNames(platform).initial,
        priority: getJobPriority(versions.incident),
        data: { ...versions, platform, batch, retryCount: 0 },
      });
    }
  }
  if (jobs.length > 0) {
    await jobStore.insert(jobs, { db: toJobConnection(transaction) });
    await notifyJobListeners(transaction);
  }
}

/** Sends one batch, and queues new jobs for the pushes that need a retry. */
export async function runDeliveryJob(
  dependencies: DeliveryDependencies,
  job: DeliveryJob,
): Promise<void> {
  const { database, jobStore, clock, logger, metrics } = dependencies;
  const { platform, incident, retryCount } = job;
  const now = clock.getCurrentDate();
  if (now > getPushExpiry(incident)) {
    logger.warn(
      { platform, incidentId: incident.id, retryCount },
      'A batch expired before the provider accepted it',
    );
    return;
  }

  const unitIndex = dependencies.getUnitIndex();
  const groups = await selectPushGroups(database, job, unitIndex, now);
  const outcomes = await sendPushes(dependencies, platform, groups);

  if (listIdsWithStatus(outcomes, 'accepted').length > 0) {
    const latencyMs =
      clock.getCurrentDate().getTime() - Date.parse(incident.receivedAt);
    metrics.latency.observe({ platform }, latencyMs / SECOND_MS);
  }
  for (const { ids, delaySeconds } of planRetries(outcomes, retryCount)) {
    const retryJob = { ...job, batch: { ids }, retryCount: retryCount + 1 };
    await jobStore.send(getQueueNames(platform).retry, retryJob, {
      startAfter: delaySeconds,
    });
  }
}
