import { createRecordingSender } from '../../../dev/push/recordingSender';
import type { PushNotification } from '../../src/push/pushSender';

/** Creates a recording sender whose calls resolve only after `releaseCalls`. */
export function createBlockingSender() {
  const sender = createRecordingSender();
  let releaseCalls = () => {};
  const released = new Promise<void>(resolve => (releaseCalls = resolve));
  return {
    ...sender,
    releaseCalls,
    async sendNotification(notification: PushNotification, tokens: string[]) {
      const results = await sender.sendNotification(notification, tokens);
      await released;
      return results;
    },
  };
}
