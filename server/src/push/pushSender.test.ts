import { PUSH_PLATFORMS } from '@torenwacht/common/subscription';
import { buildIncident } from '../../../dev/fixtures/buildIncident';
import { generateMockCredentials } from '../../../dev/push/mockCredentials';
import { registerCleanup } from '../../test/cleanup';
import {
  createTestSender,
  failNextRequest,
  startTestProvider,
} from '../../test/push/testProviders';
import { startTcpProxy } from '../../test/tcpProxy';
import { buildIncidentNotification } from './notification';
import type { PushSender } from './pushSender';

const notification = buildIncidentNotification(buildIncident(), 'station');

async function sendToTokens(sender: PushSender, pushTokens = ['token']) {
  const results = await sender.sendNotification(notification, pushTokens);
  return results.map(result => result.status);
}

function buildTokens(tokenCount: number) {
  return Array.from({ length: tokenCount }, (_, index) => `token${index}`);
}

describe.each(PUSH_PLATFORMS)('the sender for %s', platform => {
  async function connectSender() {
    const provider = await startTestProvider(platform);
    return { provider, sender: createTestSender(provider) };
  }

  it('delivers a whole batch on a new connection', async () => {
    const { provider, sender } = await connectSender();
    const pushTokens = buildTokens(200);

    const statuses = await sendToTokens(sender, pushTokens);

    expect(statuses).toEqual(pushTokens.map(() => 'accepted'));
    expect(provider.pushes.map(push => push.pushToken).sort()).toEqual(
      pushTokens.sort(),
    );
  });

  it('returns the results in the order of the tokens', async () => {
    const { provider, sender } = await connectSender();
    provider.selectFault = token =>
      token === 'b' ? 'unregistered' : undefined;

    expect(await sendToTokens(sender, ['a', 'b', 'c'])).toEqual([
      'accepted',
      'unregistered',
      'accepted',
    ]);
  });

  it.each([
    'throttled',
    'unavailable',
    'expiredCredential',
    'droppedConnection',
  ] as const)('asks for a retry after %s, which succeeds', async fault => {
    const { provider, sender } = await connectSender();
    failNextRequest(provider, fault);

    expect(await sendToTokens(sender)).toEqual(['retry']);
    expect(await sendToTokens(sender)).toEqual(['accepted']);
  });

  it('reports no push as accepted that a dropped connection lost', async () => {
    const { provider, sender } = await connectSender();
    const pushTokens = buildTokens(200);
    provider.selectFault = token =>
      token === 'token100' ? 'droppedConnection' : undefined;

    const statuses = await sendToTokens(sender, pushTokens);

    expect(statuses[100]).toBe('retry');
    expect(provider.pushes.map(push => push.pushToken)).toEqual(
      expect.arrayContaining(
        pushTokens.filter((_, index) => statuses[index] !== 'retry'),
      ),
    );
  });

  it('replaces a connection that stopped responding', async () => {
    const provider = await startTestProvider(platform);
    const sender = createTestSender(provider, { timeoutMs: 2000 });
    failNextRequest(provider, 'stalledConnection');

    expect(await sendToTokens(sender)).toEqual(['retry']);
    expect(await sendToTokens(sender)).toEqual(['accepted']);
  });

  it.each(['disconnect', 'pause'] as const)(
    'asks for a retry of every token after a network %s',
    async action => {
      const provider = await startTestProvider(platform);
      const proxy = await startTcpProxy(provider.url);
      const sender = createTestSender(
        { ...provider, url: proxy.url },
        { timeoutMs: 500 },
      );
      // The sender cannot close while the proxy holds its connection.
      registerCleanup(proxy.disconnect);
      proxy[action]();

      expect(await sendToTokens(sender, ['a', 'b'])).toEqual([
        'retry',
        'retry',
      ]);
    },
  );

  it('reports a configuration fault for a key that the provider does not know', async () => {
    const provider = await startTestProvider(platform);
    const { apns, fcm } = await generateMockCredentials();
    const credentials = { ...provider.credentials, apns, fcm };
    const sender = createTestSender({ ...provider, credentials });

    expect(await sendToTokens(sender)).toEqual(['configurationFault']);
  });

  it('sends nothing to a provider with an untrusted certificate', async () => {
    const provider = await startTestProvider(platform);
    const sender = createTestSender(provider, {
      trustedCertificates: undefined,
    });

    expect(await sender.sendNotification(notification, ['token'])).toEqual([
      { status: 'retry', reason: expect.stringContaining('certificate') },
    ]);
    expect(provider.pushes).toEqual([]);
  });

  it('reuses its credential', async () => {
    const { provider, sender } = await connectSender();

    await Promise.all([sendToTokens(sender), sendToTokens(sender)]);
    await sendToTokens(sender);

    const headers = provider.pushes.map(push => push.headers.authorization);
    expect(headers).toEqual([headers[0], headers[0], headers[0]]);
  });

  it('delivers an incident that is larger than the payload limit', async () => {
    const { sender } = await connectSender();
    const incident = buildIncident({ rawText: '"'.repeat(2000) });

    expect(
      await sender.sendNotification(
        buildIncidentNotification(incident, 'station'),
        ['token'],
      ),
    ).toEqual([{ status: 'accepted' }]);
  });
});
