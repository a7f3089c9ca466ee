import { DAY_MS, toAmsterdamWallClock } from '@torenwacht/common/time';

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;
const ZONE_SUFFIX = /(?:Z|[+-]\d\d:\d\d)$/;

/** Returns a time zone's offset from UTC at `epochMs`. */
export type UtcOffsetLookup = (epochMs: number) => number;

export function getAmsterdamOffsetMs(epochMs: number): number {
  return toAmsterdamWallClock(epochMs).getTime() - epochMs;
}

/**
 * Parses an ISO 8601 date and time, as UTC unless `text` names an offset.
 * Returns null for a date that does not exist or precedes 1970.
 */
export function parseUtcTime(text: string): Date | null {
  const isoText = text.replace(' ', 'T');
  const wallClock = new Date(`${isoText.slice(0, WALL_CLOCK_LENGTH)}Z`);
  // Date turns 30 February into 2 March instead of refusing it.
  const isExistingDay = wallClock.getUTCDate() === Number(text.slice(8, 10));
  const time = new Date(ZONE_SUFFIX.test(text) ? isoText : `${isoText}Z`);
  return isExistingDay && time.getTime() >= 0 ? time : null;
}

/**
 * Returns the instant at which a local clock showed the UTC fields of
 * `wallClock`. In the hour that repeats when summer time ends, that is the
 * instant nearest to `now`.
 */
export function resolveLocalTime(
  wallClock: Date,
  now: Date,
  getOffsetMs: UtcOffsetLookup,
): Date {
  const wallClockMs = wallClock.getTime();
  const getDistanceMs = (epochMs: number): number =>
    Math.abs(epochMs - now.getTime());
  const [nearestMs = wallClockMs - getOffsetMs(wallClockMs)] = [-DAY_MS, DAY_MS]
    .map(shiftMs => wallClockMs - getOffsetMs(wallClockMs + shiftMs))
    .filter(epochMs => epochMs + getOffsetMs(epochMs) === wallClockMs)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return new Date(nearestMs);
}
