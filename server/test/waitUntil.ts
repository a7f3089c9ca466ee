import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Condition not met within ${timeoutMs} ms: ${condition}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
