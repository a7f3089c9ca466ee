import {
  DAY_MS,
  timestampSchema,
  toAmsterdamWallClock,
} from '@torenwacht/common/time';
import * as v from 'valibot';

const ZONE_SUFFIX = /(?:Z|[+-]\d\d:\d\d)$/;

/** Returns a time zone's offset from UTC at `epochMs`. */
export type UtcOffsetLookup = (epochMs: number) => number;

export function getAmsterdamOffsetMs(epochMs: number): number {
  return toAmsterdamWallClock(epochMs).getTime() - epochMs;
}

/**
 * Parses an ISO 8601 date and time, as UTC unless `text` names an offset.
 * Returns null for a time that does not exist or is outside 1970 to 9999.
 */
export function parseUtcTime(text: string): Date | null {
  const timestamp =
    text.replace(' ', 'T') + (ZONE_SUFFIX.test(text) ? '' : 'Z');
  const time = new Date(timestamp);
  const year = time.getUTCFullYear();
  return v.is(timestampSchema, timestamp) && year >= 1970 && year <= 9999
    ? time
    : null;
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
  // The offsets of the previous and the next day differ around a clock change.
  const [nearestMs] = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map(adjacentDayMs => wallClockMs - getOffsetMs(adjacentDayMs))
    .filter(epochMs => epochMs + getOffsetMs(epochMs) === wallClockMs)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  // Neither fits the hour that is skipped when summer time starts.
  return new Date(nearestMs ?? wallClockMs - getOffsetMs(wallClockMs));
}
