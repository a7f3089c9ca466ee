import type { PushOutcome } from './sendPushes';

const MAX_BACKOFF_SECONDS = 30;
/** No push lives longer, so a longer Retry-After changes nothing. */
const MAX_DELAY_SECONDS = 15 * 60;
const MAX_JITTER_RATIO = 0.25;

interface Retry {
  ids: string[];
  delaySeconds: number;
}

/**
 * Groups the pushes that need a retry by their delay: the exponential back-off
 * for `retryCount`, or the provider's delay if that is longer.
 */
export function planRetries(
  outcomes: PushOutcome[],
  retryCount: number,
): Retry[] {
  const backoffSeconds = Math.min(2 ** retryCount, MAX_BACKOFF_SECONDS);
  const idsByDelay = new Map<number, string[]>();
  for (const { target, result } of outcomes) {
    if (result.status === 'retry') {
      const seconds = Math.max(backoffSeconds, result.retryAfterSeconds ?? 0);
      const ids = idsByDelay.get(seconds) ?? [];
      ids.push(target.id);
      idsByDelay.set(seconds, ids);
    }
  }
  return [...idsByDelay].map(([seconds, ids]) => {
    const jitterSeconds = Math.random() * MAX_JITTER_RATIO * seconds;
    const delaySeconds = Math.min(seconds + jitterSeconds, MAX_DELAY_SECONDS);
    return { ids, delaySeconds };
  });
}
