import { explainAbbreviations } from './explainAbbreviations';

it.each([
  ['P 1 BNN-01 (Middel BR) BR woning Leek', ['BR', 'BNN-01']],
  ['P 2 Ass. Ambu (afhijsen)', ['Ambu', 'Ass']],
  ['p 2 oms 01-23-456 Bedum', ['OMS', '01-23-456']],
  ['Brugstraat Haren Woldendorp', []],
])('explains in "%s" the terms %j', (rawText, expectedTerms) => {
  const terms = explainAbbreviations(rawText).map(({ term }) => term);

  expect(terms).toEqual(expectedTerms);
});
