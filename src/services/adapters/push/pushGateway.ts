import { rejectAfterTimeout } from '@torenwacht/common/rejectAfterTimeout';
import { Platform } from 'react-native';
import TorenwachtPlatform from '../../../specs/NativeTorenwachtPlatform';
import type { PushGateway } from '../../pushGateway';
import { createToneChannels } from './notificationChannels';
import { parsePushMessage } from './parsePushMessage';
import type { PushOpenQueue } from './pushOpenQueue';
import { getPermission, requestPermission } from './pushPermission';

const REGISTRATION_TIMEOUT_MS = 15_000;

/** Offline, iOS never answers. A late token arrives through `onTokenChange`. */
function requestPushToken(): Promise<string | null> {
  return rejectAfterTimeout(
    TorenwachtPlatform.registerForPush(),
    REGISTRATION_TIMEOUT_MS,
    `No push token within ${REGISTRATION_TIMEOUT_MS} ms`,
  );
}

export function createPushGateway(openQueue: PushOpenQueue): PushGateway {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getPermission,
    requestPermission,

    async register() {
      if ((await getPermission()) !== 'granted') {
        return null;
      }
      // Native code also posts to these channels, so they precede the token.
      await createToneChannels();
      return requestPushToken();
    },

    onTokenChange(listener) {
      let lastPushToken: string | null = null;
      const subscription = TorenwachtPlatform.onPushToken(pushToken => {
        if (pushToken !== lastPushToken) {
          lastPushToken = pushToken;
          listener(pushToken);
        }
      });
      return () => subscription.remove();
    },

    onMessage(listener) {
      const subscription = TorenwachtPlatform.onPushReceived(data => {
        const message = parsePushMessage(data);
        if (message) {
          listener(message);
        }
      });
      return () => subscription.remove();
    },

    onOpen: openQueue.subscribe,
  };
}
