import { screen } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '@torenwacht/common/time';
import { StyleSheet } from 'react-native';
import { lightTheme } from '../../src/theme/colors';
import {
  advanceTime,
  advanceToNextPoll,
  setAirplaneMode,
} from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import {
  expectNoText,
  expectText,
  getText,
  listHeadlines,
} from '../support/screenQueries';
import { getPastTimestamp, storeIncidents } from '../support/serverData';
import { seedFavorites } from '../support/storage';
import {
  launchOnTab,
  pressLabel,
  pressText,
  runSearch,
  typeSearchText,
} from '../support/userActions';

const OFFLINE_NOTE = 'Geen verbinding. Je zoekt alleen in bewaarde meldingen.';

function listServerQueries() {
  return fakes.server
    .listRequests('GET /incidents')
    .flatMap(({ params }) => params.q ?? []);
}

function listHighlights() {
  return screen
    .getAllByText(/./)
    .filter(
      ({ props }) =>
        StyleSheet.flatten(props.style)?.backgroundColor ===
        lightTheme.colors.highlight,
    )
    .map(getText);
}

beforeEach(async () => {
  // The first two are too old for the cache.
  const dispatchedAt = getPastTimestamp(20 * DAY_MS);
  storeIncidents(1, { readableText: 'Gaslek', place: 'Bedum', dispatchedAt });
  storeIncidents(1, { readableText: 'Lift', place: 'Leek', dispatchedAt });
  storeIncidents(1, {
    readableText: 'Brand in café',
    place: 'Bedum',
    rawText: 'P 1 BNN-01 BR bijeenkomst Stationsweg Bedum 011631',
  });
  await seedFavorites(['Zoutkamp']);
  await launchOnTab('Zoeken');
});

it('searches 300 ms after the last keystroke', async () => {
  await typeSearchText('bed');
  await advanceTime(299);
  await typeSearchText('bedum');
  await advanceTime(299);
  expect(listHeadlines()).toEqual([]);

  await advanceTime(1);

  expect(listServerQueries()).toEqual(['bedum']);
});

it("shows the cache at once and merges the server's results in", async () => {
  fakes.server.delayMs = SECOND_MS;
  await runSearch('bedum');
  expect(listHeadlines()).toEqual(['Brand in café']);

  await advanceTime(SECOND_MS);

  expect(listHeadlines()).toEqual(['Brand in café', 'Gaslek']);
  expectText('2 resultaten');
});

it('drops the late reply to an earlier query', async () => {
  fakes.server.delayMs = 5 * SECOND_MS;
  await runSearch('bedum');
  fakes.server.delayMs = 0;
  await runSearch('leek');

  await advanceTime(5 * SECOND_MS);

  expect(listHeadlines()).toEqual(['Lift']);
});

it('says "Geen resultaten" only after the server has answered', async () => {
  fakes.server.delayMs = SECOND_MS;
  await runSearch('pieterburen');
  expectNoText('Geen resultaten');

  await advanceTime(SECOND_MS);

  expectText('Geen resultaten');
});

it('highlights each word, whatever its case and diacritics', async () => {
  await runSearch('CAFE bed');

  expect(listHighlights()).toEqual(['café', 'Bed']);
});

it('shows the raw text when only that matches', async () => {
  await runSearch('011631');

  expect(listHighlights()).toEqual(['011631']);
});

it('notes that it searches only the cache while offline', async () => {
  await setAirplaneMode(true);

  await runSearch('bedum');

  expectText(OFFLINE_NOTE);
});

it("adds the server's results on reconnecting", async () => {
  await setAirplaneMode(true);
  await runSearch('bedum');

  await setAirplaneMode(false);

  expect(listHeadlines()).toEqual(['Brand in café', 'Gaslek']);
  expectNoText(OFFLINE_NOTE);
});

it('adds a match that arrives later', async () => {
  await runSearch('leek');
  storeIncidents(1, { readableText: 'Stormschade', place: 'Leek' });

  await advanceToNextPoll();

  expect(listHeadlines()).toEqual(['Stormschade', 'Lift']);
});

it('suggests a favourite place before typing', () => {
  expectText('Zoutkamp');
});

it('searches a tapped suggestion at once', async () => {
  await pressText('Gas');

  expect(listHeadlines()).toContain('Gaslek');
});

it('returns to the suggestions when the field is cleared', async () => {
  await runSearch('bedum');

  await pressLabel('Wissen');

  expectText('Onderwerpen');
});

it('does not search for only spaces', async () => {
  await runSearch('   ');

  expect(listServerQueries()).toEqual([]);
});
