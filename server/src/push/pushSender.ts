import type { PushData } from '@torenwacht/common/pushData';
import type { PushPlatform } from '@torenwacht/common/subscription';

export interface PushNotification {
  data: PushData;
  /** The provider discards the notification after this time. */
  expiresAt: Date;
}

export type SendResult =
  | { status: 'accepted' }
  | { status: 'retry'; reason: string; retryAfterSeconds?: number }
  | { status: 'unregistered'; unregisteredAt?: Date }
  | { status: 'rejected'; reason: string }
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
