import {
  PUSH_PLATFORMS,
  type PushPlatform,
} from '@torenwacht/common/subscription';
import type { UnitIndex } from '@torenwacht/common/units';
import type { Pool } from 'pg';
import type { Registry } from 'prom-client';
import type { DeliveryQueue } from '../incidents/incidentWriter';
import type { TestRecipient } from '../subscriptions/subscriptionQueries';
import { queueDeliveryJobs, runDeliveryJob } from './delivery';
import { filterFailingPlatforms } from './failingPlatforms';
import { buildTestNotification } from './notification';
import { createPushMetrics } from './pushMetrics';
import type { SendResult } from './pushSender';
import { createJobListener } from './queue/jobListener';
import {
  createJobStore,
  getQueueNames,
  startJobStore,
  type DeliveryJob,
} from './queue/jobStore';
import { createQueueWorker } from './queue/queueWorker';
import {
  sendPushes,
  type PushOutcome,
  type SendDependencies,
} from './sendPushes';

/** Active jobs per queue and process. */
export const JOB_CONCURRENCY = 4;

interface PushServiceOptions extends Omit<SendDependencies, 'metrics'> {
  pool: Pool;
  getUnitIndex: () => UnitIndex;
  metricsRegistry: Registry;
}

export interface PushService extends DeliveryQueue {
  /** The platforms that have a sender. */
  platforms: PushPlatform[];
  start(): Promise<void>;
  /** Finishes the active jobs. The caller closes the senders afterwards. */
  stop(): Promise<void>;
  /** Lists the platforms whose provider failed in the latest attempt. */
  listFailingPlatforms(): Promise<PushPlatform[]>;
  /** Makes one attempt, outside the queue and whatever the preferences. */
  sendTestAlarm(recipient: TestRecipient): Promise<SendResult>;
}

export function createPushService(options: PushServiceOptions): PushService {
  const { pool, database, pushSenders, clock, logger } = options;
  const platforms = PUSH_PLATFORMS.filter(platform => pushSenders[platform]);
  const queueNames = platforms.flatMap(platform =>
    Object.values(getQueueNames(platform)),
  );
  const jobStore = createJobStore(pool, logger);
  const metrics = createPushMetrics(
    options.metricsRegistry,
    jobStore,
    queueNames,
  );
  const dependencies = { ...options, jobStore, metrics, platforms };

  const workers = queueNames.map(queueName =>
    createQueueWorker<DeliveryJob>({
      jobStore,
      queueName,
      concurrency: JOB_CONCURRENCY,
      handleJob: job => runDeliveryJob(dependencies, job),
      logger,
    }),
  );
  const listener = createJobListener(pool, logger, () =>
    workers.forEach(worker => worker.fetchJobs()),
  );

  return {
    platforms,
    async start() {
      if (platforms.length > 0) {
        await startJobStore(jobStore, database, queueNames);
        await listener.start();
        workers.forEach(worker => worker.start());
      }
    },
    async stop() {
      await Promise.all([listener, ...workers].map(task => task.stop()));
      await jobStore.stop();
    },
    queueDelivery: (transaction, incident, previousIncident) =>
      queueDeliveryJobs(dependencies, transaction, {
        incident,
        previousIncident,
      }),
    listFailingPlatforms: () => filterFailingPlatforms(database, platforms),
    async sendTestAlarm(recipient) {
      const { platform, tone } = recipient;
      const notification = buildTestNotification(tone, clock.getCurrentDate());
      const [outcome] = await sendPushes(dependencies, platform, [
        { notification, targets: [recipient] },
      ]);
      return (outcome as PushOutcome).result;
    },
  };
}
