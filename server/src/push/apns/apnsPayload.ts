import type { PushData } from '@torenwacht/common/pushData';
import { getToneFileName } from '@torenwacht/common/tones';

interface ApnsPayload extends PushData {
  aps: {
    alert: { title: string; body: string };
    'thread-id': string;
    'interruption-level': 'time-sensitive' | 'passive';
    sound?: string;
  };
}

/** A silent push is passive: it neither lights the screen nor passes a Focus. */
export function buildApnsPayload(data: PushData): ApnsPayload {
  const { title, body, threadId, tone } = data;
  return {
    aps: {
      alert: { title, body },
      'thread-id': threadId,
      'interruption-level': tone === 'silent' ? 'passive' : 'time-sensitive',
      sound: tone === 'silent' ? undefined : getToneFileName(tone),
    },
    ...data,
  };
}
