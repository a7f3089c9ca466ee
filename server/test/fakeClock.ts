import type { Clock } from '../src/clock';

export interface FakeClock extends Clock {
  setTime(timestamp: string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(initialTimestamp: string): FakeClock {
  let timeMs = Date.parse(initialTimestamp);
  return {
    getCurrentDate: () => new Date(timeMs),
    setTime(timestamp) {
      timeMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
