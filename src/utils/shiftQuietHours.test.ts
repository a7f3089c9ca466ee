import { shiftQuietHours } from './shiftQuietHours';

it.each([
  ['23:00', 1, '23:30'],
  ['23:30', 1, '00:00'],
  ['00:00', -1, '23:30'],
])('shifts %s by %i to %s', (start, direction, expectedStart) => {
  expect(shiftQuietHours({ start, end: '07:00' }, 'start', direction)).toEqual({
    start: expectedStart,
    end: '07:00',
  });
});

it('skips the time of the other bound', () => {
  const quietHours = { start: '23:00', end: '23:30' };

  expect(shiftQuietHours(quietHours, 'end', -1).end).toBe('22:30');
});
