import {
  PUSH_PLATFORMS,
  type PushPlatform,
} from '@torenwacht/common/subscription';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import { generateMockCredentials } from '../../../dev/push/mockCredentials';
import { MOCK_RETRY_AFTER_SECONDS } from '../../../dev/push/mockProvider';
import { waitUntil } from '../waitUntil';
import { createPushTestServer, WINSUM_FIRE } from './pushTestServer';
import {
  createTestSender,
  failNextRequest,
  startTestProvider,
} from './testProviders';
import { waitForEmptyQueues } from './waitForEmptyQueues';

const PUSH_TOKEN = 'f00dfeed';

async function connectServer(platform: PushPlatform, credentialOverrides = {}) {
  const provider = await startTestProvider(platform);
  const credentials = { ...provider.credentials, ...credentialOverrides };
  const api = await createPushTestServer({
    pushSenders: { [platform]: createTestSender({ ...provider, credentials }) },
  });
  const { installId } = await api.putSubscription({
    platform,
    pushToken: PUSH_TOKEN,
  });
  return { provider, api, installId };
}

describe.each(PUSH_PLATFORMS)('on %s', platform => {
  it.each(['unavailable', 'expiredCredential', 'droppedConnection'] as const)(
    'delivers once after %s',
    async fault => {
      const { provider, api } = await connectServer(platform);
      failNextRequest(provider, fault);

      await api.deliverMessage(WINSUM_FIRE);

      expect(provider.pushes).toMatchObject([{ pushToken: PUSH_TOKEN }]);
    },
  );

  it('deletes only the subscription of an unregistered token', async () => {
    const { provider, api } = await connectServer(platform);
    await api.putSubscription({ platform, pushToken: 'removed' });
    provider.selectFault = token =>
      token === 'removed' ? 'unregistered' : undefined;

    await api.deliverMessage(WINSUM_FIRE);

    expect(await api.listSubscriptions()).toMatchObject([
      { pushToken: PUSH_TOKEN },
    ]);
  });

  it('reports a wrong key and keeps the subscription', async () => {
    const { apns, fcm } = await generateMockCredentials();
    const { api } = await connectServer(platform, { apns, fcm });

    await api.deliverMessage(WINSUM_FIRE);

    expect(api.logLines.join()).toMatch(/InvalidProviderToken|invalid_grant/);
    expect((await api.getHealth()).failingPushPlatforms).toEqual([platform]);
    expect(await api.listSubscriptions()).toHaveLength(1);
  });

  it('logs a failure without the token and the install id', async () => {
    const { provider, api, installId } = await connectServer(platform);
    failNextRequest(provider, 'droppedConnection');

    await api.deliverMessage(WINSUM_FIRE);

    expect(api.logLines.join()).toContain('failed temporarily');
    expect(api.logLines.join()).not.toMatch(
      RegExp(`${PUSH_TOKEN}|${installId}`),
    );
  });
});

it('retries only the token that failed', async () => {
  const { provider, api } = await connectServer('android');
  await api.putSubscription({ platform: 'android', pushToken: 'other' });
  failNextRequest(provider, 'droppedConnection');

  await api.deliverMessage(WINSUM_FIRE);

  expect(provider.pushes.map(push => push.pushToken).sort()).toEqual([
    PUSH_TOKEN,
    'other',
  ]);
});

it('makes no retry before Retry-After', async () => {
  const { provider, api } = await connectServer('android');
  const requestTimesMs: number[] = [];
  provider.selectFault = () =>
    requestTimesMs.push(Date.now()) === 1 ? 'throttled' : undefined;

  await api.deliverMessage(WINSUM_FIRE);

  expect(requestTimesMs[1] - requestTimesMs[0]).toBeGreaterThanOrEqual(
    MOCK_RETRY_AFTER_SECONDS * SECOND_MS,
  );
});

it('stops retrying when the incident is older than 15 minutes', async () => {
  const { provider, api } = await connectServer('ios');
  provider.selectFault = jest.fn(() => {
    api.clock.advanceTime(8 * MINUTE_MS);
    return 'droppedConnection';
  });

  await api.deliverMessage(WINSUM_FIRE);

  expect(provider.selectFault).toHaveBeenCalledTimes(2);
});

it('stops retrying for a subscription that was deleted', async () => {
  const { provider, api, installId } = await connectServer('android');
  provider.selectFault = () => 'unavailable';
  await api.ingestMessage(WINSUM_FIRE);
  await waitUntil(() => api.logLines.join().includes('UNAVAILABLE'));

  await api.server.inject().delete('/subscription').body({ installId });

  await expect(waitForEmptyQueues(api.pool)).resolves.toBeUndefined();
});

it('keeps a token that APNs calls bad, which a wrong environment also causes', async () => {
  const { provider, api } = await connectServer('ios');
  failNextRequest(provider, 'invalidToken');

  await api.deliverMessage(WINSUM_FIRE);

  expect(api.logLines.join()).toContain('APNS_ENVIRONMENT');
  expect(await api.listSubscriptions()).toHaveLength(1);
});

it('keeps a token that was registered after the timestamp of a 410', async () => {
  const { provider, api, installId } = await connectServer('ios');
  // The mock takes its timestamp from the system time.
  api.clock.setTime(new Date(Date.now() + DAY_MS).toISOString());
  await api.putSubscription({ installId, pushToken: PUSH_TOKEN });
  failNextRequest(provider, 'unregistered');

  await api.deliverMessage(WINSUM_FIRE);

  expect(await api.listSubscriptions()).toHaveLength(1);
});
