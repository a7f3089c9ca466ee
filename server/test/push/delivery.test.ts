import { pushDataSchema } from '@torenwacht/common/pushData';
import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import { Registry } from 'prom-client';
import * as v from 'valibot';
import { createRecordingSender } from '../../../dev/push/recordingSender';
import { BATCH_SIZE } from '../../src/push/delivery';
import { JOB_CONCURRENCY } from '../../src/push/pushService';
import { registerCleanup } from '../cleanup';
import { waitUntil } from '../waitUntil';
import { createBlockingSender } from './blockingSender';
import {
  createPushTestServer,
  DELFZIJL_FIRE,
  WINSUM_FIRE,
} from './pushTestServer';
import { GRONINGEN_FIRE, seedSubscriptions } from './seedSubscriptions';
import { waitForEmptyQueues } from './waitForEmptyQueues';

const WINSUM_STATION_CAPCODE = '0401718';
const ACTIVE_PUSH_COUNT = JOB_CONCURRENCY * BATCH_SIZE;

it('pushes the text, the tone and the stored incident', async () => {
  const api = await createPushTestServer();
  await api.putSubscription({ tone: 'fire' });

  await api.deliverMessage('P 1 BNN-01 BR woning Hoofdweg Harkstede GN 011831');

  const [incident] = (await api.server.inject('/incidents')).json();
  expect(api.pushes.map(push => v.parse(pushDataSchema, push.data))).toEqual([
    {
      notificationId: incident.id,
      threadId: incident.eventId,
      title: 'Prio 1 · Woningbrand',
      body: 'Hoofdweg, Harkstede',
      tone: 'fire',
      incident,
    },
  ]);
});

it('gives the pushes of one event the same thread', async () => {
  const api = await createPushTestServer();
  await api.putSubscription();

  await api.deliverMessage(DELFZIJL_FIRE);
  await api.deliverMessage(`${DELFZIJL_FIRE} 011831`);

  const [first, second] = api.pushes;
  expect(second.data.threadId).toBe(first.data.threadId);
  expect(second.data.notificationId).not.toBe(first.data.notificationId);
});

it('pushes once to each subscriber, through the sender of its platform', async () => {
  const pushSenders = {
    ios: createRecordingSender(),
    android: createRecordingSender(),
  };
  const api = await createPushTestServer({ pushSenders });
  await seedSubscriptions(api.database, 'ios', BATCH_SIZE - 1);
  await seedSubscriptions(api.database, 'android', BATCH_SIZE);
  await seedSubscriptions(api.database, 'ios', BATCH_SIZE + 2);

  await api.deliverMessage(GRONINGEN_FIRE);

  const actual = Object.entries(pushSenders).flatMap(([platform, sender]) =>
    sender.pushes.map(push => [platform, push.pushToken, push.data.tone]),
  );
  const rows = await api.listSubscriptions();
  const expected = rows.map(row => [row.platform, row.pushToken, row.tone]);
  expect(actual.sort()).toEqual(expected.sort());
});

it('sends no second push for a repeated line', async () => {
  const api = await createPushTestServer();
  await api.putSubscription();

  await api.deliverMessage(WINSUM_FIRE);
  api.clock.advanceTime(30 * SECOND_MS);
  await api.deliverMessage(WINSUM_FIRE);

  expect(api.pushes).toHaveLength(1);
});

it('sends no second push for a replayed backlog', async () => {
  const api = await createPushTestServer();
  await api.putSubscription();
  await api.deliverMessage(WINSUM_FIRE, { ageMs: MINUTE_MS });
  await api.deliverMessage(DELFZIJL_FIRE);

  api.clock.advanceTime(5 * MINUTE_MS);
  await api.deliverMessage(WINSUM_FIRE, { ageMs: 6 * MINUTE_MS });
  await api.deliverMessage(DELFZIJL_FIRE, { ageMs: 5 * MINUTE_MS });

  expect(api.pushes).toHaveLength(2);
});

it('pushes a merge only to the subscribers whom it makes eligible', async () => {
  const api = await createPushTestServer();
  await api.putSubscription({ pushToken: 'resident', places: ['Delfzijl'] });
  await api.putSubscription({
    pushToken: 'relative',
    places: [],
    stationNames: ['Winsum'],
  });

  await api.deliverMessage(DELFZIJL_FIRE);
  await api.deliverMessage(DELFZIJL_FIRE, {
    capcodes: [WINSUM_STATION_CAPCODE],
  });

  expect(api.listPushedTokens()).toEqual(['resident', 'relative']);
});

it.each([
  [900, 1],
  [901, 0],
])(
  'gives a message that is %i s old %i pushes',
  async (ageSeconds, expected) => {
    const api = await createPushTestServer();
    await api.putSubscription();

    await api.deliverMessage(WINSUM_FIRE, { ageMs: ageSeconds * SECOND_MS });

    expect(api.pushes).toHaveLength(expected);
  },
);

describe('with one batch waiting behind the active ones', () => {
  async function startFanOut() {
    const sender = createBlockingSender();
    const metricsRegistry = new Registry();
    const api = await createPushTestServer({
      pushSenders: { ios: sender },
      metricsRegistry,
    });
    registerCleanup(sender.releaseCalls);
    await seedSubscriptions(
      api.database,
      'ios',
      ACTIVE_PUSH_COUNT + BATCH_SIZE,
    );
    await api.ingestMessage(GRONINGEN_FIRE);
    await waitUntil(() => sender.pushes.length === ACTIVE_PUSH_COUNT);
    return { api, sender, metricsRegistry };
  }

  it('drops the batch when the incident has become too old', async () => {
    const { api, sender } = await startFanOut();

    api.clock.advanceTime(16 * MINUTE_MS);
    sender.releaseCalls();
    await waitForEmptyQueues(api.pool);

    expect(sender.pushes).toHaveLength(ACTIVE_PUSH_COUNT);
  });

  it('pushes once to each subscriber across a clean restart', async () => {
    const { api, sender } = await startFanOut();

    const closing = api.server.close();
    sender.releaseCalls();
    await closing;
    const restartedApi = await createPushTestServer({ testDatabase: api });
    await waitForEmptyQueues(api.pool);

    const pushes = [...sender.pushes, ...restartedApi.pushes];
    expect(pushes).toHaveLength(ACTIVE_PUSH_COUNT + BATCH_SIZE);
    expect(new Set(pushes.map(push => push.pushToken)).size).toBe(
      pushes.length,
    );
  });

  it('reports the queue depth', async () => {
    const { sender, metricsRegistry } = await startFanOut();

    const metrics = await metricsRegistry.metrics();
    sender.releaseCalls();

    expect(metrics).toContain(
      `torenwacht_push_queue_depth{queue="push-ios"} ${JOB_CONCURRENCY + 1}\n`,
    );
  });
});

it('reports the results and the latency', async () => {
  const metricsRegistry = new Registry();
  const sender = createRecordingSender(() => api.clock.advanceTime(250));
  const api = await createPushTestServer({
    pushSenders: { ios: sender },
    metricsRegistry,
  });
  await api.putSubscription();

  await api.deliverMessage(WINSUM_FIRE);

  expect((await metricsRegistry.metrics()).split('\n')).toEqual(
    expect.arrayContaining([
      'torenwacht_push_results_total{platform="ios",result="accepted"} 1',
      'torenwacht_push_latency_seconds_sum{platform="ios"} 0.25',
    ]),
  );
});
