import type { PushMessage } from '@torenwacht/common/pushData';

/**
 * Android fixes a channel's sound and importance when it is created, so a
 * change to either needs a new version, here and in PushMessage.kt.
 */
export function getChannelId(tone: PushMessage['tone']): string {
  return `alarm_${tone}_v1`;
}
