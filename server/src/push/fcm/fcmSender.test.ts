import { MINUTE_MS } from '@torenwacht/common/time';
import { MOCK_RETRY_AFTER_SECONDS } from '../../../../dev/push/mockProvider';
import { createFakeClock } from '../../../test/fakeClock';
import {
  createTestSender,
  failNextRequest,
  startTestProvider,
} from '../../../test/push/testProviders';

const notification = {
  data: {
    notificationId: 'incident-2',
    threadId: 'incident-1',
    title: 'Prio 1 · Woningbrand',
    body: 'Hoofdweg, Harkstede',
    tone: 'fire',
  },
  expiresAt: new Date('2027-01-01T00:15:00Z'),
} as const;

async function connectSender() {
  const provider = await startTestProvider('android');
  // The mock checks the JWT against the system time.
  const clock = createFakeClock(new Date().toISOString());
  return { provider, clock, sender: createTestSender(provider, { clock }) };
}

it('sends a data-only message with high priority and the remaining TTL', async () => {
  const { provider, clock, sender } = await connectSender();
  const expiresAt = new Date(clock.getCurrentDate().getTime() + 14 * MINUTE_MS);

  await sender.sendNotification({ ...notification, expiresAt }, ['token']);

  expect(JSON.parse(provider.pushes[0].body)).toEqual({
    message: {
      token: 'token',
      data: notification.data,
      android: { priority: 'high', ttl: '840s' },
    },
  });
});

it('reports the Retry-After of a 429', async () => {
  const { provider, sender } = await connectSender();
  failNextRequest(provider, 'throttled');

  expect(await sender.sendNotification(notification, ['token'])).toEqual([
    {
      status: 'retry',
      reason: 'QUOTA_EXCEEDED',
      retryAfterSeconds: MOCK_RETRY_AFTER_SECONDS,
    },
  ]);
});

it('reports a malformed token as unregistered', async () => {
  const { provider, sender } = await connectSender();
  failNextRequest(provider, 'invalidToken');

  expect(await sender.sendNotification(notification, ['token'])).toEqual([
    { status: 'unregistered' },
  ]);
});

it('renews the access token before it expires', async () => {
  const { provider, clock, sender } = await connectSender();

  await sender.sendNotification(notification, ['token']);
  clock.advanceTime(56 * MINUTE_MS);
  await sender.sendNotification(notification, ['token']);

  const [first, second] = provider.pushes;
  expect(second.headers.authorization).not.toBe(first.headers.authorization);
});
