import { buildSearchText, containsAllTerms, splitSearchTerms } from './search';

const searchText = buildSearchText({
  place: "'t Zandt",
  readableText: 'Brand in café',
  rawText: 'P 1 BNN-01 BR bijeenkomst Hoofdstraat 011631',
});

it.each([
  ['zandt', true],
  ['BRAND', true],
  ['011631', true],
  ['hoofdstr', true],
  ['cafe', true],
  ['bránd', true],
  ['’t zandt', true],
  ['  hoofdstraat   brand ', true],
  ['brand winsum', false],
  ['br%nd', false],
  ['br_nd', false],
  ['br.nd', false],
])('matches "%s": %s', (query, isMatch) => {
  expect(containsAllTerms(searchText, splitSearchTerms(query))).toBe(isMatch);
});

it('has no terms for a blank query', () => {
  expect(splitSearchTerms(' \t ')).toEqual([]);
});

it('leaves a missing place out of the search text', () => {
  const incident = { place: null, readableText: 'Spoedrit', rawText: 'A1' };

  expect(buildSearchText(incident)).toBe('spoedrit a1');
});
