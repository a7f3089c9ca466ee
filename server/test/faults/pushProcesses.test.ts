import { seedSubscriptions } from '../push/seedSubscriptions';
import { waitForEmptyQueues } from '../push/waitForEmptyQueues';
import {
  ACTIVE_PUSH_COUNT,
  countReachedTokens,
  createPushCluster,
  ingestFire,
  interruptFanOut,
  RECOVERY_TIMEOUT_MS,
  SUBSCRIBER_COUNT,
} from './pushCluster';

it('reaches everyone after SIGKILL and repeats only the active batches', async () => {
  const { pool, database, apns, spawnServer } = await createPushCluster();
  await seedSubscriptions(database, 'ios', SUBSCRIBER_COUNT);
  const server = await spawnServer();

  await Promise.all([
    interruptFanOut(apns, () => server.stop('SIGKILL')),
    ingestFire(server),
  ]);
  expect(apns.pushes.length).toBeLessThan(SUBSCRIBER_COUNT);
  await Promise.all([
    spawnServer(),
    waitForEmptyQueues(pool, RECOVERY_TIMEOUT_MS),
  ]);

  expect(countReachedTokens(apns)).toBe(SUBSCRIBER_COUNT);
  expect(apns.pushes.length - SUBSCRIBER_COUNT).toBeLessThanOrEqual(
    ACTIVE_PUSH_COUNT,
  );
});

it('sends each push once across SIGTERM and a restart', async () => {
  const { pool, database, apns, spawnServer } = await createPushCluster();
  await seedSubscriptions(database, 'ios', SUBSCRIBER_COUNT);
  const server = await spawnServer();

  const [exitCode] = await Promise.all([
    interruptFanOut(apns, () => server.stop('SIGTERM')),
    ingestFire(server),
  ]);
  await spawnServer();
  await waitForEmptyQueues(pool);

  expect(exitCode).toBe(0);
  expect(countReachedTokens(apns)).toBe(SUBSCRIBER_COUNT);
  expect(apns.pushes.length).toBe(SUBSCRIBER_COUNT);
});

it('shares a fan-out between two servers and sends each push once', async () => {
  const { pool, database, apns, fcm, spawnServer } = await createPushCluster();
  await seedSubscriptions(database, 'ios', SUBSCRIBER_COUNT);
  await seedSubscriptions(database, 'android', 20);
  const servers = await Promise.all([spawnServer(), spawnServer()]);

  await Promise.all(servers.map(ingestFire));
  await waitForEmptyQueues(pool);

  expect([apns, fcm].map(countReachedTokens)).toEqual([SUBSCRIBER_COUNT, 20]);
  expect(apns.pushes.length + fcm.pushes.length).toBe(SUBSCRIBER_COUNT + 20);
  for (const { metricsUrl } of servers) {
    const response = await fetch(`${metricsUrl}/metrics`);
    expect(await response.text()).toContain('platform="ios",result="accepted"');
  }
});
