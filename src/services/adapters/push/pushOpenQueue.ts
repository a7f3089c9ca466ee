import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { PushMessage } from '@torenwacht/common/pushData';
import { Platform } from 'react-native';
import TorenwachtPlatform from '../../../specs/NativeTorenwachtPlatform';
import type { Unsubscribe } from '../../../types/unsubscribe';
import { parsePushMessage } from './parsePushMessage';

type OpenListener = (message: PushMessage) => void;

/** Collects notification taps from all sources and reports each one once. */
export interface PushOpenQueue {
  /** Must run in the entry point: a tap can arrive before any component mounts. */
  registerBackgroundHandler(): void;
  subscribe(listener: OpenListener): Unsubscribe;
}

export function createPushOpenQueue(): PushOpenQueue {
  const listeners = new Set<OpenListener>();
  const pendingMessages: PushMessage[] = [];
  const reportedTapKeys = new Set<string>();

  function reportOpen(message: PushMessage): void {
    if (listeners.size === 0) {
      pendingMessages.push(message);
    }
    listeners.forEach(listener => listener(message));
  }

  /** Notifee reports one tap as an event and as the initial notification. */
  function reportNotifeeOpen(notification: Notification | undefined): void {
    const message = parsePushMessage(notification?.data);
    // A group summary keeps its id while its message changes.
    const tapKey = `${notification?.id}/${message?.notificationId}`;
    if (message && !reportedTapKeys.has(tapKey)) {
      reportedTapKeys.add(tapKey);
      reportOpen(message);
    }
  }

  async function handleNotifeeEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportNotifeeOpen(detail.notification);
    }
  }

  async function collectInitialNotifeeOpen(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    reportNotifeeOpen(initialNotification?.notification);
  }

  async function collectNativeOpen(): Promise<void> {
    const message = parsePushMessage(await TorenwachtPlatform.takeOpenedPush());
    if (message) {
      reportOpen(message);
    }
  }

  function addOpenListener(listener: OpenListener): Unsubscribe {
    listeners.add(listener);
    const unsubscribeNotifee = notifee.onForegroundEvent(handleNotifeeEvent);
    const nativeSubscription =
      TorenwachtPlatform.onPushOpened(collectNativeOpen);

    pendingMessages.splice(0).forEach(reportOpen);
    collectNativeOpen();
    if (Platform.OS === 'android') {
      collectInitialNotifeeOpen();
    }

    return () => {
      listeners.delete(listener);
      unsubscribeNotifee();
      nativeSubscription.remove();
    };
  }

  return {
    registerBackgroundHandler: () =>
      notifee.onBackgroundEvent(handleNotifeeEvent),
    subscribe: addOpenListener,
  };
}
