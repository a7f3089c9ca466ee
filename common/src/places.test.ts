import {
  MUNICIPALITIES,
  PLACES,
  findPlaces,
  getPlaceKeys,
  getPlaceName,
  listMunicipalityPlaces,
} from './places';
import { normalizeText } from './text';

it('has the ten municipalities of the province', () => {
  expect(MUNICIPALITIES).toHaveLength(10);
});

it('gives every place a unique normalized name', () => {
  const keys = PLACES.map(({ name }) => normalizeText(name));

  expect(new Set(keys).size).toBe(PLACES.length);
});

it('has every coordinate inside the bounds of the province', () => {
  const outliers = [...PLACES, ...MUNICIPALITIES].filter(
    ({ lat, lon }) => lat < 52.8 || lat > 53.6 || lon < 6.1 || lon > 7.3,
  );

  expect(outliers).toEqual([]);
});

it('lists the largest place first', () => {
  expect(PLACES[0].name).toBe('Groningen');
});

it.each([
  ['Haren Gn', 'Groningen', 'Haren'],
  ['Winsum', 'Het Hogeland', 'Winsum'],
  ['Niekerk', 'Westerkwartier', 'Niekerk (Westerkwartier)'],
  ['Oostwold', 'Oldambt', 'Oostwold (Oldambt)'],
])('names %s in %s "%s"', (registerName, municipality, expectedName) => {
  expect(getPlaceName(registerName, municipality)).toBe(expectedName);
});

it.each([
  ['Niekerk', 2],
  ['Oostwold', 2],
  ['Oostwold (Oldambt)', 1],
  ['Harkstede', 1],
  ['Lageland', 1],
  ['Borgercompagnie', 1],
  ['Startenhuizen', 1],
  ['Assen', 0],
])('finds %s %i times', (name, expectedCount) => {
  expect(findPlaces(name)).toHaveLength(expectedCount);
});

it.each(['Groningen', 'Midden-Groningen'])(
  'lists Harkstede under %s',
  municipality => {
    const names = listMunicipalityPlaces(municipality).map(({ name }) => name);

    expect(names).toContain('Harkstede');
  },
);

it('lists every place under a municipality', () => {
  const places = MUNICIPALITIES.flatMap(({ name }) =>
    listMunicipalityPlaces(name),
  );

  expect(new Set(places).size).toBe(PLACES.length);
});

it.each([
  ['Winsum', false, ['winsum']],
  ['Winsum', true, []],
  [null, false, []],
  [
    'Niekerk',
    false,
    ['niekerk', 'niekerk (het hogeland)', 'niekerk (westerkwartier)'],
  ],
])('gives %s (outside: %s) the keys %j', (place, isOutsideProvince, keys) => {
  expect(getPlaceKeys({ place, isOutsideProvince }).toSorted()).toEqual(keys);
});
