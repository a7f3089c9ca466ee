import * as v from 'valibot';
import {
  DAY_MS,
  formatClockTime,
  timestampSchema,
  toAmsterdamWallClock,
} from './time';

it('agrees with Intl on both sides of 01:00 UTC on every day of 15 years', () => {
  // The Swedish format is ISO 8601 with a space.
  const { format } = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Amsterdam',
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const timesMs = Array.from(
    { length: 15 * 365 },
    (_, dayIndex) => Date.UTC(2025, 0, 1, 1) + dayIndex * DAY_MS,
  ).flatMap(timeMs => [timeMs - 1, timeMs]);

  const mismatches = timesMs.filter(
    timeMs =>
      toAmsterdamWallClock(timeMs).toISOString().slice(0, 19) !==
      format(timeMs).replace(' ', 'T'),
  );

  expect(mismatches).toEqual([]);
});

it.each([
  ['2026-12-31T23:00:00Z', '00:00'],
  ['2027-01-07T08:05:59Z', '09:05'],
  ['2027-07-07T08:05:00Z', '10:05'],
])('formats %s as %s', (timestamp, expectedTime) => {
  expect(formatClockTime(Date.parse(timestamp))).toBe(expectedTime);
});

it.each([
  ['2027-01-07T14:00:00.000Z', true],
  ['2027-01-07T15:00:00+01:00', true],
  ['2027-01-07T14:00:00', false],
  ['2027-01-07', false],
  ['2027-13-07T14:00:00Z', false],
  ['2027-02-31T14:00:00Z', false],
])('validates timestamp %s as %s', (timestamp, isValid) => {
  expect(v.is(timestampSchema, timestamp)).toBe(isValid);
});
