import { PLACES } from '@torenwacht/common/places';
import { splitSearchTerms } from '@torenwacht/common/search';
import { filterFavoriteOptions, listFavoriteOptions } from './favoriteOptions';

function findPlaceNames(query: string) {
  const options = listFavoriteOptions('place');
  const matches = filterFavoriteOptions(options, splitSearchTerms(query));
  return matches.map(({ name }) => name);
}

it('offers every place before typing', () => {
  expect(findPlaceNames('')).toHaveLength(PLACES.length);
});

it('puts a name that starts with the query before a larger place', () => {
  const names = findPlaceNames('zand');

  expect(names[0]).toBe('Zandeweer');
  expect(names).toContain('Hoogezand');
});

it.each([
  ['niekerk', ['Niekerk (Westerkwartier)', 'Niekerk (Het Hogeland)']],
  ['pekela OUDE', ['Oude Pekela']],
  ['’t zandt', ["'t Zandt"]],
])('finds for "%s" %j', (query, expectedNames) => {
  expect(findPlaceNames(query)).toEqual(expectedNames);
});
