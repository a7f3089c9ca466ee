import { randomUUID } from 'node:crypto';
import { PUSH_PLATFORMS } from '@torenwacht/common/subscription';
import { SECOND_MS } from '@torenwacht/common/time';
import type { TestServer } from '../testServer';
import { createPushTestServer } from './pushTestServer';
import { createTestSender, startTestProvider } from './testProviders';

function requestTestAlarm({ server }: TestServer, installId: string) {
  return server.inject().post('/subscription/test').body({ installId }).end();
}

it('pushes to that install only, with its tone and despite its filters', async () => {
  const api = await createPushTestServer();
  await api.putSubscription({ pushToken: 'other' });
  const { installId } = await api.putSubscription({
    tone: 'pager',
    places: [],
    quietHours: { start: '00:00', end: '23:59' },
  });

  await requestTestAlarm(api, installId);

  expect(api.pushes).toEqual([
    {
      pushToken: 'token',
      expiresAt: new Date('2025-06-01T12:01:00Z'),
      data: {
        notificationId: expect.any(String),
        threadId: api.pushes[0].data.notificationId,
        title: 'Proefalarm',
        body: 'Meldingen van Torenwacht komen aan op deze telefoon.',
        tone: 'pager',
      },
    },
  ]);
});

it('answers 404 for an unknown install', async () => {
  const api = await createPushTestServer();

  expect((await requestTestAlarm(api, randomUUID())).statusCode).toBe(404);
});

it('answers 503 for a platform without credentials', async () => {
  const api = await createPushTestServer({ pushSenders: {} });
  const { installId } = await api.putSubscription();

  expect((await requestTestAlarm(api, installId)).statusCode).toBe(503);
});

describe.each(PUSH_PLATFORMS)('on %s', platform => {
  it.each([
    [204, undefined],
    [404, 'unregistered'],
    [503, 'unavailable'],
  ] as const)('answers %i for provider fault %s', async (expected, fault) => {
    const provider = await startTestProvider(platform);
    provider.selectFault = () => fault;
    const api = await createPushTestServer({
      pushSenders: { [platform]: createTestSender(provider) },
    });
    const { installId } = await api.putSubscription({ platform });

    expect((await requestTestAlarm(api, installId)).statusCode).toBe(expected);
  });
});

describe('the rate limit', () => {
  async function sendFirstAlarm() {
    const api = await createPushTestServer();
    const { installId } = await api.putSubscription();
    await requestTestAlarm(api, installId);
    return { api, installId };
  }

  it('refuses a second alarm, also on another server', async () => {
    const { api, installId } = await sendFirstAlarm();
    const otherApi = await createPushTestServer({ testDatabase: api });

    expect(await requestTestAlarm(otherApi, installId)).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': '10' },
    });
    expect(otherApi.pushes).toEqual([]);
  });

  it('allows the next alarm after 10 seconds', async () => {
    const { api, installId } = await sendFirstAlarm();

    api.clock.advanceTime(10 * SECOND_MS);

    expect((await requestTestAlarm(api, installId)).statusCode).toBe(204);
  });

  it('does not affect another install', async () => {
    const { api } = await sendFirstAlarm();
    const { installId } = await api.putSubscription({ pushToken: 'other' });

    expect((await requestTestAlarm(api, installId)).statusCode).toBe(204);
  });
});
