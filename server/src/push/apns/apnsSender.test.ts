import {
  createTestSender,
  failNextRequest,
  startTestProvider,
} from '../../../test/push/testProviders';

const data = {
  notificationId: 'incident-2',
  threadId: 'incident-1',
  title: 'Prio 1 · Woningbrand',
  body: 'Hoofdweg, Harkstede',
  tone: 'fire',
} as const;
const expiresAt = new Date('2027-01-01T00:15:00.900Z');

async function connectSender() {
  const provider = await startTestProvider('ios');
  return { provider, sender: createTestSender(provider) };
}

it('sends an immediate alert with expiry and collapse id', async () => {
  const { provider, sender } = await connectSender();

  await sender.sendNotification({ data, expiresAt }, ['0a1b']);

  expect(provider.pushes[0].headers).toMatchObject({
    ':path': '/3/device/0a1b',
    'apns-topic': 'nl.torenwacht.app',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': '1798762500',
    'apns-collapse-id': 'incident-2',
  });
});

it('sends a time-sensitive payload with the tone', async () => {
  const { provider, sender } = await connectSender();

  await sender.sendNotification({ data, expiresAt }, ['0a1b']);

  expect(JSON.parse(provider.pushes[0].body)).toEqual({
    aps: {
      alert: { title: 'Prio 1 · Woningbrand', body: 'Hoofdweg, Harkstede' },
      'thread-id': 'incident-1',
      'interruption-level': 'time-sensitive',
      sound: 'tone_fire.wav',
    },
    ...data,
  });
});

it('sends a silent push as passive and without sound', async () => {
  const { provider, sender } = await connectSender();

  await sender.sendNotification(
    { data: { ...data, tone: 'silent' }, expiresAt },
    ['0a1b'],
  );

  expect(JSON.parse(provider.pushes[0].body).aps).toEqual({
    alert: { title: data.title, body: data.body },
    'thread-id': 'incident-1',
    'interruption-level': 'passive',
  });
});

it.each([
  [
    'unregistered',
    { status: 'unregistered', unregisteredAt: expect.any(Date) },
  ],
  ['invalidToken', { status: 'rejected', reason: 'BadDeviceToken' }],
  [
    'throttled',
    { status: 'retry', reason: 'TooManyRequests', retryAfterSeconds: 10 },
  ],
] as const)('reports the details of %s', async (fault, expected) => {
  const { provider, sender } = await connectSender();
  failNextRequest(provider, fault);

  expect(await sender.sendNotification({ data, expiresAt }, ['0a1b'])).toEqual([
    expected,
  ]);
});
