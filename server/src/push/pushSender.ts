import type { PushData } from '@torenwacht/common/pushData';
import type { PushPlatform } from '@torenwacht/common/subscription';
import { SECOND_MS } from '@torenwacht/common/time';

/** The longest duration of one `sendNotification` call. */
export const SEND_TIMEOUT_MS = 15 * SECOND_MS;

export interface PushNotification {
  data: PushData;
  /** The provider discards the notification after this time. */
  expiresAt: Date;
}

/** `reason` is logged, so it never contains a push token. */
export type SendResult =
  | { status: 'accepted' }
  /** A temporary fault. `retryAfterSeconds` is the shortest allowed delay. */
  | { status: 'retry'; reason: string; retryAfterSeconds?: number }
  /** The token is no longer valid. */
  | { status: 'unregistered'; unregisteredAt?: Date }
  /** The provider refuses this token, which a wrong environment also causes. */
  | { status: 'rejected'; reason: string }
  /** The provider refuses the credentials or the request, for every token. */
  | { status: 'configurationFault'; reason: string };

export interface PushSender {
  /** Resolves with one result per entry of `pushTokens`, in the same order. */
  sendNotification(
    notification: PushNotification,
    pushTokens: string[],
  ): Promise<SendResult[]>;
  close(): Promise<void>;
}

/** A platform without credentials has no sender. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;
