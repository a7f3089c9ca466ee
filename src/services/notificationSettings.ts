import type { Tone } from '@torenwacht/common/tones';

/** What the system does with an alarm, given that permission is granted. */
export type AlarmAudibility =
  'bypassesDoNotDisturb' | 'blockedByDoNotDisturb' | 'muted';

export interface NotificationSettings {
  getAlarmAudibility(tone: Tone): Promise<AlarmAudibility>;
  /** Opens the system's notification settings for the app. */
  openAppSettings(): Promise<void>;
  /** Opens the system screen with the sound and Do Not Disturb switches of `tone`. */
  openToneSettings(tone: Tone): Promise<void>;
}
