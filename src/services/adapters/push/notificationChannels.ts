import notifee, {
  AndroidImportance,
  type AndroidChannel,
} from '@notifee/react-native';
import {
  getToneResourceName,
  TONES,
  type Tone,
} from '@torenwacht/common/tones';
import i18n from '../../../i18n/i18n';
import { getChannelId } from './channelId';

/** Alternating pause and vibration. */
const VIBRATION_PATTERN_MS = [100, 600, 200, 600, 200, 600];

function buildToneChannel(tone: Tone): AndroidChannel {
  return {
    id: getChannelId(tone),
    name: i18n.t(`tones.${tone}`),
    importance: AndroidImportance.HIGH,
    sound: getToneResourceName(tone),
    vibrationPattern: VIBRATION_PATTERN_MS,
    // Android ignores this unless the user gave the app Do Not Disturb access.
    bypassDnd: true,
  };
}

function buildSilentChannel(): AndroidChannel {
  return {
    id: getChannelId('silent'),
    name: i18n.t('tones.silent'),
    // A lower importance can hide notifications from the lock screen.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  };
}

/** Keeps the user's changes to existing channels. Does nothing on iOS. */
export function createToneChannels(): Promise<void> {
  return notifee.createChannels([
    ...TONES.map(buildToneChannel),
    buildSilentChannel(),
  ]);
}
