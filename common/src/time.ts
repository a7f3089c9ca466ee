import * as v from 'valibot';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MARCH = 2;
const OCTOBER = 9;

/** Date.parse accepts 31 February, so the date must also survive a round trip. */
function isExistingTime(timestamp: string): boolean {
  const date = timestamp.slice(0, 10);
  return (
    !Number.isNaN(Date.parse(timestamp)) &&
    new Date(date).getUTCDate() === Number(date.slice(-2))
  );
}

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp('must be an ISO 8601 timestamp with a time zone'),
  v.check(isExistingTime, 'must be an existing date and time'),
);

/** EU clocks change at 01:00 UTC on the last Sunday of the month. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/**
 * Returns a Date whose UTC fields hold the Europe/Amsterdam wall clock at
 * `epochMs`. Intl is avoided because its output differs between Hermes on iOS
 * and on Android.
 */
export function toAmsterdamWallClock(epochMs: number): Date {
  const year = new Date(epochMs).getUTCFullYear();
  const isSummerTime =
    epochMs >= getClockChangeMs(year, MARCH) &&
    epochMs < getClockChangeMs(year, OCTOBER);
  return new Date(epochMs + (isSummerTime ? 2 : 1) * HOUR_MS);
}

/** Formats `epochMs` as HH:mm in Europe/Amsterdam. */
export function formatClockTime(epochMs: number): string {
  return toAmsterdamWallClock(epochMs).toISOString().slice(11, 16);
}
