import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '@torenwacht/common/time';
import {
  advanceTime,
  launchApp,
  setAirplaneMode,
} from '../support/appLifecycle';
import { fakes, listHaptics } from '../support/fakes';
import {
  expectActiveTab,
  expectNoText,
  expectText,
} from '../support/screenQueries';
import { getPastTimestamp, storeIncidents } from '../support/serverData';
import { seedFavorites } from '../support/storage';
import {
  goBack,
  launchOnTab,
  openTab,
  pressLabel,
  pressText,
  runSearch,
} from '../support/userActions';

async function openDetail(fields = {}) {
  storeIncidents(1, fields);
  await launchApp();
  await pressText('Melding 1');
}

describe('content', () => {
  it('shows every field of the message', async () => {
    await openDetail({ siteName: 'Sporthal De Ripperda' });

    expectText('Melding 1');
    expectText('Prio 2 · gepaste spoed');
    expectText('Brandweer · vandaag 15:00');
    expectText('Tammingasingel, Winsum');
    expectText('Sporthal De Ripperda');
    expectText('P 2 BNN-02 BR buiten Tammingasingel Winsum Gr 011532');
  });

  it('explains the abbreviations in the raw text', async () => {
    await openDetail();

    expectText('BR brand');
    expectText('BNN-02 gespreksgroep van de meldkamer');
  });

  it('decodes a vehicle number from the bundled table', async () => {
    fakes.server.responseOverrides.set('GET /units', { status: 500 });

    await openDetail({ vehicleNumbers: ['01-1631'] });

    expectText('Tankautospuit');
    expectText(/^Bedum/);
  });

  it('says so when the message names no unit', async () => {
    await openDetail({ vehicleNumbers: [] });

    expectText('Dit bericht noemt geen eenheden.');
  });
});

describe('map', () => {
  const NO_COORDINATES = { lat: null, lon: null, locationPrecision: null };

  it('has a pin on the coordinates, with their precision', async () => {
    await openDetail({ lat: 53.33, lon: 6.52, locationPrecision: 'street' });

    expect(screen.getByTestId('map')).toHaveProp('center', {
      lat: 53.33,
      lon: 6.52,
    });
    expectText('Locatie op straatniveau');
  });

  it('has a placeholder with the place name until the tiles load', async () => {
    await openDetail();
    expect(screen.getByTestId('map-placeholder')).toHaveTextContent(/Winsum/);

    fireEvent(screen.getByTestId('map'), 'load');

    expect(screen.queryByTestId('map-placeholder')).not.toBeOnTheScreen();
  });

  it('keeps the placeholder and the button without a Mapbox token', async () => {
    fakes.MapView = null;

    await openDetail();

    expect(screen.getByTestId('map-placeholder')).toHaveTextContent(/Winsum/);
    expectText('Open in Kaarten');
  });

  it('shows the centroid of the municipality as an unknown location', async () => {
    await openDetail({ ...NO_COORDINATES, municipality: 'Veendam' });

    expect(screen.getByTestId('map').props.center).toEqual({
      lat: expect.closeTo(53.09, 1),
      lon: expect.closeTo(6.88, 1),
    });
    expectText('Locatie onbekend');
  });

  it('is replaced by a text without any location', async () => {
    await openDetail({ ...NO_COORDINATES, place: null, municipality: null });

    expectText('Locatie onbekend');
    expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
    expectNoText('Open in Kaarten');
  });
});

describe('share', () => {
  it('passes the text and the time to the share sheet', async () => {
    await openDetail();

    await pressLabel('Delen');

    expect(fakes.shareSheet.shareText).toHaveBeenCalledWith(
      [
        'Melding 1',
        'Tammingasingel, Winsum',
        'Brandweer · Prio 2',
        'donderdag 7 januari om 15:00',
        'Via Torenwacht',
      ].join('\n'),
    );
  });

  it('reports a failure', async () => {
    fakes.shareSheet.shareText.mockRejectedValue(new Error('No activity'));
    await openDetail();

    await pressLabel('Delen');

    expectText('Delen is mislukt');
  });
});

describe('star', () => {
  it('adds the place to the favourites, with a selection tick', async () => {
    await openDetail();

    await pressLabel('Winsum toevoegen aan favorieten');
    await goBack();
    await openTab('Favorieten');

    expectText('Winsum');
    expect(listHaptics()).toEqual(['selection']);
  });

  it('removes a place that is a favourite', async () => {
    await seedFavorites(['Winsum']);
    await openDetail();

    await pressLabel('Winsum verwijderen uit favorieten');
    await goBack();
    await openTab('Favorieten');

    expectText('Nog geen favorieten');
  });

  it.each([
    { place: null },
    { place: 'Winsum', isOutsideProvince: true },
    { place: 'Niekerk', municipality: null },
  ])('is absent for %j', async fields => {
    await openDetail(fields);

    expect(screen.queryByLabelText(/favorieten/)).not.toBeOnTheScreen();
  });
});

describe('an incident that is not in the cache', () => {
  beforeEach(async () => {
    storeIncidents(1, { dispatchedAt: getPastTimestamp(20 * DAY_MS) });
    await launchOnTab('Zoeken');
    await runSearch('winsum');
  });

  it('shows a skeleton until the server answers', async () => {
    fakes.server.delayMs = SECOND_MS;
    await pressText('Melding 1');
    expect(screen.getByLabelText('Melding laden')).toBeOnTheScreen();

    await advanceTime(SECOND_MS);

    expectText('Origineel bericht');
  });

  it('loads on a retry after a failure', async () => {
    fakes.server.isReachable = false;
    await pressText('Melding 1');
    expectText('Geen verbinding');
    fakes.server.isReachable = true;

    await pressText('Opnieuw proberen');

    expectText('Origineel bericht');
  });

  it('loads by itself on reconnecting', async () => {
    await setAirplaneMode(true);
    await pressText('Melding 1');

    await setAirplaneMode(false);

    expectText('Origineel bericht');
  });

  it('leads back when the server has deleted it', async () => {
    fakes.server.incidents = [];
    await pressText('Melding 1');
    expectText('Niet meer beschikbaar');

    await pressText('Terug naar het overzicht');

    expectActiveTab('Zoeken');
  });
});
