import { buildIncident } from '../../dev/fixtures/buildIncident';
import { buildLiveItems } from './buildLiveItems';

const ads = [{ id: 'first' }, { id: 'second' }];

function buildIncidentsOnDays(days: number[]) {
  return days.map((day, index) =>
    buildIncident({
      id: `id-${index}`,
      dispatchedAt: `2027-01-0${day}T12:00:00Z`,
    }),
  );
}

it('does not count a day heading as an ad position', () => {
  const items = buildLiveItems(buildIncidentsOnDays([7, 7, 6]), ads);

  expect(items.map(({ type }) => type)).toEqual([
    'dayHeading',
    'incident',
    'incident',
    'dayHeading',
    'incident',
    'bannerAd',
  ]);
});

it('rotates the ads', () => {
  const items = buildLiveItems(buildIncidentsOnDays(Array(9).fill(7)), ads);

  const adIds = items.flatMap(({ ad }) => ad?.id ?? []);
  expect(adIds).toEqual(['first', 'second', 'first', 'second']);
});

it('gives every item a unique key', () => {
  const items = buildLiveItems(buildIncidentsOnDays(Array(50).fill(7)), ads);

  expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
});
