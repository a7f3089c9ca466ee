import type { Tone } from '@torenwacht/common/tones';
import type { Unsubscribe } from '../types/unsubscribe';

export type HapticType = 'heavy' | 'light' | 'selection';

export interface Haptics {
  triggerFeedback(type: HapticType): void;
}

export interface ShareSheet {
  /** Also resolves when the user cancels. */
  shareText(text: string): Promise<void>;
}

export interface TonePlayer {
  /** Stops any current tone. Resolves when playback ends or is stopped. */
  playTone(tone: Tone): Promise<void>;
  stopTone(): void;
}

export interface ReviewPrompt {
  requestReview(): Promise<void>;
}

export interface LinkOpener {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface NetworkMonitor {
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
