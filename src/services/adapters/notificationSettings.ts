import notifee, {
  AndroidImportance,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import TorenwachtPlatform from '../../specs/NativeTorenwachtPlatform';
import type { NotificationSettings } from '../notificationSettings';
import { getChannelId } from './push/channelId';
import { createToneChannels } from './push/notificationChannels';

/** Android 8, the first version with notification channels. */
const MIN_CHANNEL_API_LEVEL = 26;

const iosSettings: NotificationSettings = {
  async getAlarmAudibility() {
    const { ios } = await notifee.getNotificationSettings();
    if (ios.sound !== IOSNotificationSetting.ENABLED) {
      return 'muted';
    }
    return (await TorenwachtPlatform.isTimeSensitiveEnabled())
      ? 'bypassesDoNotDisturb'
      : 'blockedByDoNotDisturb';
  },
  openAppSettings: () => Linking.openSettings(),
  openToneSettings: () => Linking.openSettings(),
};

const androidSettings: NotificationSettings = {
  async getAlarmAudibility(tone) {
    await createToneChannels();
    const channel = await notifee.getChannel(getChannelId(tone));
    const importance = channel?.importance ?? AndroidImportance.NONE;
    // `sound` is absent for a system sound that the user chose; `soundURI` is not.
    if (!channel?.soundURI || importance < AndroidImportance.DEFAULT) {
      return 'muted';
    }
    return channel.bypassDnd ? 'bypassesDoNotDisturb' : 'blockedByDoNotDisturb';
  },
  openAppSettings: () => notifee.openNotificationSettings(),
  async openToneSettings(tone) {
    await createToneChannels();
    await notifee.openNotificationSettings(getChannelId(tone));
  },
};

/** Android 7 has no channels, and does not report its Do Not Disturb override. */
const legacyAndroidSettings: NotificationSettings = {
  getAlarmAudibility: async () => 'blockedByDoNotDisturb',
  openAppSettings: () => Linking.openSettings(),
  openToneSettings: () => Linking.openSettings(),
};

export function getNotificationSettings(): NotificationSettings {
  if (Platform.OS !== 'android') {
    return iosSettings;
  }
  return Platform.Version >= MIN_CHANNEL_API_LEVEL
    ? androidSettings
    : legacyAndroidSettings;
}
