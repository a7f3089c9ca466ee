import { createRecordingSender } from '../../../dev/push/recordingSender';
import { BATCH_SIZE } from '../../src/push/delivery';
import { JOB_CONCURRENCY } from '../../src/push/pushService';
import type { PushSender } from '../../src/push/pushSender';
import { registerCleanup } from '../cleanup';
import { waitUntil } from '../waitUntil';
import { createBlockingSender } from './blockingSender';
import { createPushTestServer, WINSUM_FIRE } from './pushTestServer';
import { GRONINGEN_FIRE, seedSubscriptions } from './seedSubscriptions';

/** As many as occupy all workers of a queue. */
const SUBSCRIBER_COUNT = JOB_CONCURRENCY * BATCH_SIZE;

it('delivers to one platform while the other has no sender', async () => {
  const android = createRecordingSender();
  const api = await createPushTestServer({ pushSenders: { android } });
  await api.putSubscription({ pushToken: 'iosToken', platform: 'ios' });
  await api.putSubscription({ pushToken: 'androidToken', platform: 'android' });

  await api.deliverMessage(WINSUM_FIRE);

  expect(android.pushes).toMatchObject([{ pushToken: 'androidToken' }]);
});

it('delivers to one platform while the other does not respond', async () => {
  const ios = createBlockingSender();
  const android = createRecordingSender();
  const api = await createPushTestServer({ pushSenders: { ios, android } });
  registerCleanup(ios.releaseCalls);
  await seedSubscriptions(api.database, 'ios', SUBSCRIBER_COUNT);
  await api.putSubscription({ platform: 'android', places: ['Winsum'] });
  await api.ingestMessage(GRONINGEN_FIRE);
  await waitUntil(() => ios.pushes.length === SUBSCRIBER_COUNT);

  await api.ingestMessage(WINSUM_FIRE);

  await waitUntil(() => android.pushes.length > 0);
  expect(android.pushes[0].data.body).toBe('Tammingasingel, Winsum');
});

it("delivers a new alarm while another incident's retries hang", async () => {
  const retrySender = createBlockingSender();
  const alarmSender = createRecordingSender();
  const failedTokens = new Set<string>();
  const ios: PushSender = {
    ...alarmSender,
    async sendNotification(notification, pushTokens) {
      if (notification.data.body.endsWith('Winsum')) {
        return alarmSender.sendNotification(notification, pushTokens);
      }
      if (failedTokens.has(pushTokens[0])) {
        return retrySender.sendNotification(notification, pushTokens);
      }
      pushTokens.forEach(pushToken => failedTokens.add(pushToken));
      return pushTokens.map(() => ({ status: 'retry', reason: 'Shutdown' }));
    },
  };
  const api = await createPushTestServer({ pushSenders: { ios } });
  registerCleanup(retrySender.releaseCalls);
  await seedSubscriptions(api.database, 'ios', SUBSCRIBER_COUNT);
  await api.ingestMessage(GRONINGEN_FIRE);
  await waitUntil(() => retrySender.pushes.length === SUBSCRIBER_COUNT);

  await api.ingestMessage(WINSUM_FIRE);

  await waitUntil(() => alarmSender.pushes.length > 0);
  expect(alarmSender.pushes[0].data.body).toBe('Tammingasingel, Winsum');
});
