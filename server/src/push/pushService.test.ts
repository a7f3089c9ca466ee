import { Registry } from 'prom-client';
import { buildIncident } from '../../../dev/fixtures/buildIncident';
import { createRecordingSender } from '../../../dev/push/recordingSender';
import { registerCleanup } from '../../test/cleanup';
import { createBlockingSender } from '../../test/push/blockingSender';
import { seedSubscriptions } from '../../test/push/seedSubscriptions';
import { waitForEmptyQueues } from '../../test/push/waitForEmptyQueues';
import { createTestDatabase } from '../../test/testDatabase';
import { waitUntil } from '../../test/waitUntil';
import { systemClock } from '../clock';
import { createLogger } from '../logger';
import { createPushService, JOB_CONCURRENCY } from './pushService';

const incident = buildIncident({ place: 'Groningen' });

async function startService(sender = createRecordingSender()) {
  const { pool, database } = await createTestDatabase();
  await seedSubscriptions(database, 'ios', 1);
  const service = createPushService({
    pool,
    database,
    pushSenders: { ios: sender },
    clock: systemClock,
    logger: createLogger('silent'),
    getUnitIndex: () => new Map(),
    metricsRegistry: new Registry(),
  });
  await service.start();
  registerCleanup(service.stop);
  return { pool, database, sender, service };
}

afterEach(() => jest.restoreAllMocks());

it('starts a delivery without waiting for a poll', async () => {
  jest.spyOn(globalThis, 'setInterval').mockImplementation();
  const { pool, database, sender, service } = await startService();

  await service.queueDelivery(database, incident, null);
  await waitForEmptyQueues(pool);

  expect(sender.pushes).toHaveLength(1);
});

it('sends nothing when the transaction rolls back', async () => {
  const { pool, database, sender, service } = await startService();
  const transaction = await database.startTransaction().execute();

  await service.queueDelivery(transaction, incident, null);
  await transaction.rollback().execute();
  await waitForEmptyQueues(pool);

  expect(sender.pushes).toEqual([]);
});

it('runs a job again after it threw', async () => {
  const { pool, database, sender, service } = await startService();
  jest
    .spyOn(sender, 'sendNotification')
    .mockRejectedValueOnce(new Error('Unexpected failure'));

  await service.queueDelivery(database, incident, null);
  await waitForEmptyQueues(pool);

  expect(sender.pushes).toHaveLength(1);
});

it('starts a priority 1 dispatch before the jobs that wait ahead of it', async () => {
  const sender = createBlockingSender();
  const { database, service } = await startService(sender);
  registerCleanup(sender.releaseCalls);
  const priorities = [...Array(10 * JOB_CONCURRENCY).fill(2), 1];

  await database.transaction().execute(async transaction => {
    for (const priority of priorities) {
      await service.queueDelivery(transaction, { ...incident, priority }, null);
    }
  });

  await waitUntil(() => sender.pushes.length === JOB_CONCURRENCY);
  expect(sender.pushes.map(push => push.data.title)).toContain(
    'Prio 1 · Buitenbrand',
  );
});
