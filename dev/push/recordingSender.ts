import type {
  PushNotification,
  PushSender,
} from '../../server/src/push/pushSender';

export interface RecordedPush extends PushNotification {
  pushToken: string;
}

export interface RecordingSender extends PushSender {
  pushes: RecordedPush[];
}

/** Creates a sender that accepts every push and contacts no provider. */
export function createRecordingSender(
  onPush?: (push: RecordedPush) => void,
): RecordingSender {
  const pushes: RecordedPush[] = [];
  return {
    pushes,
    async sendNotification(notification, pushTokens) {
      for (const pushToken of pushTokens) {
        const push = { pushToken, ...notification };
        pushes.push(push);
        onPush?.(push);
      }
      return pushTokens.map(() => ({ status: 'accepted' }));
    },
    async close() {},
  };
}
