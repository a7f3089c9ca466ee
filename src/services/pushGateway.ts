import type { PushMessage } from '@torenwacht/common/pushData';
import type { PushPlatform } from '@torenwacht/common/subscription';
import type { Unsubscribe } from '../types/unsubscribe';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushGateway {
  platform: PushPlatform;
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<PushPermission>;
  /**
   * Resolves with the push token, or with null when this build or device has
   * no push channel. Rejects on a temporary failure.
   */
  register(): Promise<string | null>;
  onTokenChange(listener: (pushToken: string) => void): Unsubscribe;
  /** Reports a push that arrives while the app runs. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tap once, including a tap from before this call. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}
