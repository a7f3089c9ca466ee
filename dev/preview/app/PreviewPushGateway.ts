import { pushDataSchema, type PushMessage } from '@torenwacht/common/pushData';
import * as v from 'valibot';
import type { PushPermission } from '../../../src/services/pushGateway';
import { FakePushGateway } from '../../FakePushGateway';
import { audibilitySetting, permissionSetting } from '../systemSettings';
import { createAudioTonePlayer } from './audioTonePlayer';
import { reportDeviceCall } from './reportDeviceCall';
import { showNotification, showPermissionPrompt } from './systemUi';

const PUSH_TOKEN_STORAGE_KEY = 'preview.pushToken';

/** Receives the pushes of PreviewPushSender and displays them as a phone does. */
export class PreviewPushGateway extends FakePushGateway {
  private readonly tonePlayer = createAudioTonePlayer();

  constructor() {
    super();
    this.pushToken =
      localStorage.getItem(PUSH_TOKEN_STORAGE_KEY) ?? crypto.randomUUID();
    localStorage.setItem(PUSH_TOKEN_STORAGE_KEY, this.pushToken);
    new EventSource(`/push/${this.pushToken}`).onmessage = event =>
      this.receivePush(v.parse(pushDataSchema, JSON.parse(event.data)));
  }

  override async getPermission(): Promise<PushPermission> {
    return permissionSetting.readValue();
  }

  override async requestPermission(): Promise<PushPermission> {
    if (permissionSetting.readValue() === 'undetermined') {
      permissionSetting.writeValue(await showPermissionPrompt());
    }
    return permissionSetting.readValue();
  }

  private receivePush(message: PushMessage): void {
    if (permissionSetting.readValue() !== 'granted') {
      return;
    }
    showNotification(message, () => this.emitOpen(message));
    if (
      message.tone !== 'silent' &&
      audibilitySetting.readValue() !== 'muted'
    ) {
      // Browsers refuse playback until the user has interacted with the page.
      this.tonePlayer
        .playTone(message.tone)
        .catch(error => reportDeviceCall(`Tone not played: ${error.message}`));
    }
    this.emitMessage(message);
  }
}
