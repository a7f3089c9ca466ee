import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { PushPermission } from '../../pushGateway';

/** Android 13, the first version with a notification prompt. */
const MIN_PROMPT_API_LEVEL = 33;
const HAS_REQUESTED_KEY = 'hasRequested';

const storage = createAsyncStorage('pushPermission');

/** Android reports "never asked" as denied, so the app records its request. */
async function isAwaitingAndroidPrompt(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= MIN_PROMPT_API_LEVEL &&
    (await storage.getItem(HAS_REQUESTED_KEY)) === null
  );
}

export async function getPermission(): Promise<PushPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAwaitingAndroidPrompt()) ? 'undetermined' : 'denied';
    default:
      return 'granted';
  }
}

export async function requestPermission(): Promise<PushPermission> {
  await notifee.requestPermission({
    alert: true,
    sound: true,
    badge: false,
    carPlay: false,
  });
  await storage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission();
}
