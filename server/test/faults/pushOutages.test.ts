import { seedSubscriptions } from '../push/seedSubscriptions';
import { waitForEmptyQueues } from '../push/waitForEmptyQueues';
import { startTcpProxy } from '../tcpProxy';
import { waitUntil } from '../waitUntil';
import {
  ACTIVE_PUSH_COUNT,
  countReachedTokens,
  createPushCluster,
  getHealth,
  ingestFire,
  interruptFanOut,
  RECOVERY_TIMEOUT_MS,
  SUBSCRIBER_COUNT,
} from './pushCluster';

it.each([
  ['apns', 'ios', 'APNS_URL'],
  ['fcm', 'android', 'FCM_URL'],
] as const)(
  'reports an outage of %s and resumes delivery after it',
  async (providerName, platform, variableName) => {
    const cluster = await createPushCluster();
    const provider = cluster[providerName];
    const proxy = await startTcpProxy(provider.url);
    await seedSubscriptions(cluster.database, platform, 20);
    const server = await cluster.spawnServer({ [variableName]: proxy.url });

    proxy.disconnect();
    await ingestFire(server);
    await waitUntil(async () =>
      (await getHealth(server)).failingPushPlatforms.includes(platform),
    );
    proxy.reconnect();
    await waitForEmptyQueues(cluster.pool);

    expect(countReachedTokens(provider)).toBe(20);
    expect(provider.pushes.length).toBe(20);
    expect((await getHealth(server)).failingPushPlatforms).toEqual([]);
  },
);

it('resumes a fan-out after the database connection was cut', async () => {
  const { databaseUrl, pool, database, apns, spawnServer } =
    await createPushCluster();
  const proxy = await startTcpProxy(databaseUrl);
  await seedSubscriptions(database, 'ios', SUBSCRIBER_COUNT);
  const server = await spawnServer({ DATABASE_URL: proxy.url });

  await Promise.all([
    interruptFanOut(apns, proxy.disconnect),
    ingestFire(server),
  ]);
  await waitUntil(() => server.getOutput().includes('A job failed'));
  expect((await getHealth(server)).database).toBe('down');
  proxy.reconnect();
  await waitForEmptyQueues(pool, RECOVERY_TIMEOUT_MS);

  expect(countReachedTokens(apns)).toBe(SUBSCRIBER_COUNT);
  expect(apns.pushes.length - SUBSCRIBER_COUNT).toBeLessThanOrEqual(
    ACTIVE_PUSH_COUNT,
  );
});
