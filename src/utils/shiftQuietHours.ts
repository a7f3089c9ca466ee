import type { QuietHours } from '@torenwacht/common/subscription';
import { MINUTE_MS } from '@torenwacht/common/time';

const STEP_MS = 30 * MINUTE_MS;

function shiftClockTime(clockTime: string, stepCount: number): string {
  const epochMs =
    Date.parse(`2000-01-01T${clockTime}:00Z`) + stepCount * STEP_MS;
  return new Date(epochMs).toISOString().slice(11, 16);
}

/** Moves one bound by half an hour, and past the other, which it may not equal. */
export function shiftQuietHours(
  quietHours: QuietHours,
  bound: keyof QuietHours,
  direction: 1 | -1,
): QuietHours {
  const shifted = {
    ...quietHours,
    [bound]: shiftClockTime(quietHours[bound], direction),
  };
  return shifted.start === shifted.end
    ? shiftQuietHours(shifted, bound, direction)
    : shifted;
}
