import { pushDataSchema, type PushMessage } from '@torenwacht/common/pushData';
import * as v from 'valibot';
import type { PushGateway } from '../../../src/services/pushGateway';
import type { Unsubscribe } from '../../../src/types/unsubscribe';
import { audibilitySetting, permissionSetting } from '../systemSettings';
import { createAudioTonePlayer } from './audioTonePlayer';
import { reportDeviceCall } from './reportDeviceCall';
import { showNotification, showPermissionPrompt } from './systemUi';

type MessageListener = (message: PushMessage) => void;

const PUSH_TOKEN_STORAGE_KEY = 'preview.pushToken';

function getPushToken(): string {
  const pushToken =
    localStorage.getItem(PUSH_TOKEN_STORAGE_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PUSH_TOKEN_STORAGE_KEY, pushToken);
  return pushToken;
}

function addListener(
  listeners: Set<MessageListener>,
  listener: MessageListener,
): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Receives the pushes of PreviewPushSender and displays them as a phone does. */
export function createPreviewPushGateway(): PushGateway {
  const pushToken = getPushToken();
  const tonePlayer = createAudioTonePlayer();
  const messageListeners = new Set<MessageListener>();
  const openListeners = new Set<MessageListener>();

  new EventSource(`/push/${pushToken}`).onmessage = event => {
    if (permissionSetting.readValue() !== 'granted') {
      return;
    }
    const message = v.parse(pushDataSchema, JSON.parse(event.data));
    showNotification(message, () =>
      openListeners.forEach(listener => listener(message)),
    );
    if (
      message.tone !== 'silent' &&
      audibilitySetting.readValue() !== 'muted'
    ) {
      // Browsers refuse playback until the user has interacted with the page.
      tonePlayer
        .playTone(message.tone)
        .catch(error => reportDeviceCall(`Tone not played: ${error.message}`));
    }
    messageListeners.forEach(listener => listener(message));
  };

  return {
    platform: 'android',
    getPermission: async () => permissionSetting.readValue(),
    async requestPermission() {
      if (permissionSetting.readValue() === 'undetermined') {
        permissionSetting.writeValue(await showPermissionPrompt());
      }
      return permissionSetting.readValue();
    },
    register: async () => pushToken,
    onTokenChange: () => () => {},
    onMessage: listener => addListener(messageListeners, listener),
    onOpen: listener => addListener(openListeners, listener),
  };
}
