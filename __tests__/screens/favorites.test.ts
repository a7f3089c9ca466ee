import { fireEvent, screen } from '@testing-library/react-native';
import {
  getSyncedSubscription,
  launchApp,
  relaunchApp,
  runAction,
} from '../support/appLifecycle';
import { fakes, listHaptics } from '../support/fakes';
import { expectText, getText, listHeadlines } from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import { seedFavorites, seedSettings } from '../support/storage';
import {
  launchOnTab,
  openTab,
  pressLabel,
  pressText,
  toggleCheckbox,
  typeText,
} from '../support/userActions';

const ONLY_SWITCH = 'Alleen favorieten meldingen';

function listFavoriteNames() {
  return screen.queryAllByText(/^(Winsum|Bedum|Leek)$/).map(getText);
}

async function removeWithScreenReader(name: string) {
  const event = { nativeEvent: { actionName: 'remove' } };
  const row = screen.getByText(name);
  await runAction(() => fireEvent(row, 'accessibilityAction', event));
}

describe('the add sheet', () => {
  beforeEach(async () => {
    await seedSettings({ favoritesOnly: true });
    await launchOnTab('Favorieten');
    await pressText('Plaats toevoegen');
  });

  it('adds a place from the type-ahead, with a selection tick', async () => {
    await typeText('Zoek een dorp of stad', 'wins');

    await toggleCheckbox('Winsum');
    await pressLabel('Sluiten');

    expect(listFavoriteNames()).toEqual(['Winsum']);
    expect(listHaptics()).toEqual(['selection']);
  });

  it('removes a place on a second tap', async () => {
    await typeText('Zoek een dorp of stad', 'winsum');

    await toggleCheckbox('Winsum');
    await toggleCheckbox('Winsum');
    await pressLabel('Sluiten');

    expectText('Nog geen favorieten');
  });

  it('explains that a place is not in the province', async () => {
    await typeText('Zoek een dorp of stad', 'Maastricht');

    expectText('Niets gevonden voor ‘Maastricht’ in de provincie Groningen.');
  });

  it('adds every place of a municipality', async () => {
    await pressText('Gemeente');

    await toggleCheckbox('Pekela');

    const { places } = await getSyncedSubscription();
    expect(places.toSorted()).toEqual(['Nieuwe Pekela', 'Oude Pekela']);
  });

  it("restores a municipality's order when a removal is undone", async () => {
    await pressText('Gemeente');
    await toggleCheckbox('Pekela');
    await pressLabel('Sluiten');
    const initialNames = screen.getAllByText(/Pekela$/).map(getText);
    await removeWithScreenReader(initialNames[0]);

    await pressText('Ongedaan maken');

    expect(screen.getAllByText(/Pekela$/).map(getText)).toEqual(initialNames);
  });

  it('adds a station under its name in the unit table', async () => {
    await pressText('Kazerne');
    await typeText('Zoek een kazerne', 'winsum');

    await toggleCheckbox('Winsum');

    expect(await getSyncedSubscription()).toMatchObject({
      places: [],
      stationNames: ['Winsum'],
    });
  });

  it('keeps an added place after a relaunch', async () => {
    await typeText('Zoek een dorp of stad', 'winsum');
    await toggleCheckbox('Winsum');

    await relaunchApp();
    await openTab('Favorieten');

    expect(listFavoriteNames()).toEqual(['Winsum']);
  });
});

// The swipe needs a measured layout, so e2e/favorites.test.ts covers it.
describe('removal', () => {
  beforeEach(async () => {
    await seedSettings({ favoritesOnly: true });
    await seedFavorites(['Winsum', 'Bedum', 'Leek']);
    await launchOnTab('Favorieten');
  });

  it("works through the screen reader's action", async () => {
    await removeWithScreenReader('Bedum');

    expect(listFavoriteNames()).toEqual(['Winsum', 'Leek']);
  });

  it('reaches the server', async () => {
    await removeWithScreenReader('Bedum');

    expect(await getSyncedSubscription()).toMatchObject({
      places: ['Winsum', 'Leek'],
    });
  });

  it('can be undone, which restores the order', async () => {
    await removeWithScreenReader('Bedum');

    await pressText('Ongedaan maken');

    expect(listFavoriteNames()).toEqual(['Winsum', 'Bedum', 'Leek']);
  });

  it('works from the history', async () => {
    await pressText('Bedum');

    await pressLabel('Bedum verwijderen uit favorieten');

    expect(listFavoriteNames()).toEqual(['Winsum', 'Leek']);
  });
});

describe('latest message and history', () => {
  beforeEach(async () => {
    const bedumVehicles = { vehicleNumbers: ['01-1631'] };
    storeIncidents(1, { place: 'Winsum' });
    storeIncidents(1, { place: 'Winsum', ...bedumVehicles });
    storeIncidents(1, { place: 'Winsum', isOutsideProvince: true });
    storeIncidents(1, { place: 'Zuidwolde', ...bedumVehicles });
    storeIncidents(1, { place: 'Bedum' });
    await seedFavorites(['Winsum', 'Leek'], ['Bedum']);
    await launchOnTab('Favorieten');
  });

  it.each([
    ['Winsum', /Melding 2.*15:00/],
    ['Kazerne Bedum', /Melding 4.*15:00/],
    ['Leek', /Geen meldingen deze week/],
  ])('shows the latest message of %s', (name, expectedText) => {
    expect(screen.getByRole('button', { name })).toHaveTextContent(
      expectedText,
    );
  });

  it.each([
    ['Winsum', ['Melding 2', 'Melding 1']],
    ['Kazerne Bedum', ['Melding 4', 'Melding 2']],
  ])('opens the history of %s', async (name, expectedHeadlines) => {
    await pressText(name);

    expect(listHeadlines()).toEqual(expectedHeadlines);
  });

  it('explains an empty history', async () => {
    await pressText('Leek');

    expectText('Nieuwe meldingen voor Leek verschijnen hier vanzelf.');
  });

  it("counts last week's alarms for favourites-only", async () => {
    await pressLabel(ONLY_SWITCH);

    expectText('Afgelopen week waren dat er 3');
  });
});

describe('the favourites-only switch', () => {
  it('keeps the favourites off the server while it is off', async () => {
    await seedFavorites(['Winsum'], ['Bedum']);

    await launchApp();

    expect(fakes.server.subscription).toMatchObject({
      places: null,
      stationNames: [],
    });
  });

  it('limits the subscription to the favourites', async () => {
    await seedFavorites(['Winsum'], ['Bedum']);
    await launchOnTab('Favorieten');

    await pressLabel(ONLY_SWITCH);

    expect(await getSyncedSubscription()).toMatchObject({
      places: ['Winsum'],
      stationNames: ['Bedum'],
    });
  });

  it('warns that nothing arrives without favourites', async () => {
    await seedSettings({ favoritesOnly: true });

    await launchOnTab('Favorieten');

    expectText('Zonder favorieten krijg je geen enkel alarm');
    expect(fakes.server.subscription.places).toEqual([]);
  });
});
