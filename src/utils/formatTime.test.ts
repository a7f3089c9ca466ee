import { MINUTE_MS } from '@torenwacht/common/time';
import { formatDayAndTime, formatRecentAge, getDayNumber } from './formatTime';

it.each([
  ['2027-03-29T00:00+02:00', 'vandaag 00:00'],
  ['2027-03-28T23:59+02:00', 'gisteren 23:59'],
  ['2027-03-28T00:00+01:00', 'gisteren 00:00'],
  ['2027-03-27T23:59+01:00', 'za 27 mrt 23:59'],
])('formats %s as "%s" on the day after a clock change', (time, expected) => {
  const todayNumber = getDayNumber(Date.parse('2027-03-29T00:30+02:00'));

  expect(formatDayAndTime(Date.parse(time), todayNumber)).toBe(expected);
});

it.each([
  [-10, 'nu'],
  [0.9, 'nu'],
  [1, '1 min'],
  [59.9, '59 min'],
  [60, null],
])('formats an age of %d minutes as %s', (ageMinutes, expectedLabel) => {
  expect(formatRecentAge(0, ageMinutes * MINUTE_MS)).toBe(expectedLabel);
});
