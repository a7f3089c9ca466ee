import type { PushData } from '@torenwacht/common/pushData';
import { SECOND_MS } from '@torenwacht/common/time';
import type { PushNotification } from '../pushSender';

export interface FcmMessage {
  data: PushData;
  android: { priority: 'high'; ttl: string };
}

/**
 * Builds the message without its target. It has no `notification` block and no
 * collapse key, because FCM would keep only the newest for an offline phone.
 */
export function buildFcmMessage(
  { data, expiresAt }: PushNotification,
  now: Date,
): FcmMessage {
  const ttlMs = Math.max(0, expiresAt.getTime() - now.getTime());
  return {
    data,
    android: { priority: 'high', ttl: `${Math.floor(ttlMs / SECOND_MS)}s` },
  };
}
