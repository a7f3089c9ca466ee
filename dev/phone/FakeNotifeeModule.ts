import type {
  InitialNotification,
  NativeAndroidChannel,
  Notification,
} from '@notifee/react-native';

export const AUTHORIZATION_STATUS = {
  notDetermined: -1,
  denied: 0,
  authorized: 1,
};

/**
 * Notifee's native half, in memory. Tests run Notifee's own JavaScript on top
 * of it, so its validators check every channel and notification.
 */
export class FakeNotifeeModule {
  ANDROID_API_LEVEL = 0;
  authorizationStatus = AUTHORIZATION_STATUS.authorized;
  /** The status after the system prompt. */
  promptResult = AUTHORIZATION_STATUS.authorized;
  isIosSoundEnabled = true;
  initialNotification: Pick<InitialNotification, 'notification'> | null = null;
  readonly channels = new Map<string, NativeAndroidChannel>();
  readonly notifications: Notification[] = [];
  /** The channel id of each opened settings screen; null for the app's screen. */
  readonly openedSettings: (string | null)[] = [];

  addListener(): void {}

  removeListeners(): void {}

  async getNotificationSettings(): Promise<object> {
    return {
      authorizationStatus: this.authorizationStatus,
      ios: { sound: Number(this.isIosSoundEnabled) },
    };
  }

  async requestPermission(): Promise<object> {
    this.authorizationStatus = this.promptResult;
    return this.getNotificationSettings();
  }

  async createChannels(channels: NativeAndroidChannel[]): Promise<void> {
    for (const channel of channels.filter(({ id }) => !this.channels.has(id))) {
      const soundURI =
        channel.sound && `android.resource://app/raw/${channel.sound}`;
      // Android ignores `bypassDnd` from an app without Do Not Disturb access.
      this.channels.set(channel.id, { ...channel, soundURI, bypassDnd: false });
    }
  }

  async getChannel(channelId: string): Promise<NativeAndroidChannel | null> {
    return this.channels.get(channelId) ?? null;
  }

  async displayNotification(notification: Notification): Promise<void> {
    // Android drops a notification whose channel does not exist.
    if (this.channels.has(notification.android?.channelId ?? '')) {
      this.notifications.push(notification);
    }
  }

  async getInitialNotification(): Promise<object | null> {
    return this.initialNotification;
  }

  async openNotificationSettings(channelId: string | null): Promise<void> {
    this.openedSettings.push(channelId);
  }
}
