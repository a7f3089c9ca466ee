import { screen } from '@testing-library/react-native';
import {
  PERSISTED_STORES,
  hydrateStores,
} from '../../src/stores/hydrateStores';
import storageVersion1 from '../fixtures/storageVersion1.json';
import {
  advanceToNextPoll,
  getSyncedSubscription,
  launchApp,
  relaunchApp,
  setAirplaneMode,
} from '../support/appLifecycle';
import { fakes } from '../support/fakes';
import {
  expectText,
  listHeadlines,
  listToasts,
} from '../support/screenQueries';
import { storeIncidents } from '../support/serverData';
import {
  deviceStorage,
  seedFavorites,
  seedSettings,
  seedStorage,
} from '../support/storage';
import {
  launchOnTab,
  pressLabel,
  pressText,
  toggleCheckbox,
} from '../support/userActions';

// Installed apps hold this format. Add a fixture for a new version; keep this one.
async function seedVersion1() {
  for (const [key, value] of Object.entries(storageVersion1)) {
    await deviceStorage.setItem(key, JSON.stringify(value));
  }
}

describe('format version 1', () => {
  beforeEach(seedVersion1);

  it.each(Object.entries(storageVersion1))(
    'restores every field of %s',
    async (key, { state }) => {
      await hydrateStores();

      const store = PERSISTED_STORES.find(
        ({ persist }) => persist.getOptions().name === key,
      );
      expect(store.getState()).toMatchObject(state);
    },
  );

  it('shows the cache on an offline launch', async () => {
    await setAirplaneMode(true);

    await launchApp();

    expect(listHeadlines()).toEqual(['Brand in bijgebouw']);
    expectText('Geen verbinding. Bijgewerkt gisteren 21:50.');
  });
});

it('opens data without stations and alert options, with those off', async () => {
  await seedStorage('settings', {
    notifyEnabled: true,
    serviceNotify: { fire: true, ambulance: false, police: false },
    favoritesOnly: true,
    tone: 'general',
    refreshSec: 180,
    listFilter: ['fire'],
    onboardingDone: true,
  });
  const { places } = storageVersion1.favorites.state;
  const { installId, pushToken } = storageVersion1.subscription.state;
  await seedStorage('favorites', { places });
  await seedStorage('subscription', { installId, pushToken });

  await launchOnTab('Instellingen');

  expectText('elke 3 min');
  expect(fakes.server.subscription).toMatchObject({
    installId,
    services: ['fire'],
    places: ['Winsum'],
    tone: 'general',
    stationNames: [],
    priorityThreshold: null,
    quietHours: null,
    excludedIncidentTypes: [],
    majorIncidentOverrideEnabled: false,
    followUpSoundEnabled: true,
  });
});

it('keeps the settings that a newer release has stored', async () => {
  const state = { onboardingDone: true, tone: 'pager', unknownField: 1 };
  await deviceStorage.setItem(
    'settings',
    JSON.stringify({ version: 2, state }),
  );

  await launchApp();

  expect(fakes.server.subscription).toMatchObject({ tone: 'pager' });
});

describe('corrupt data', () => {
  it.each(['{"state":{"cache', 'null', '[]', '{"version":1,"state":7}'])(
    'keeps the settings when every other key holds %s',
    async corruptValue => {
      for (const key of Object.keys(storageVersion1)) {
        await deviceStorage.setItem(key, corruptValue);
      }
      await seedSettings({ tone: 'pager' });
      storeIncidents(1);

      await launchApp();

      expect(listHeadlines()).toEqual(['Melding 1']);
      expect(fakes.server.subscription.tone).toBe('pager');
    },
  );

  it('resets only the invalid setting', async () => {
    await seedSettings({ tone: 'trumpet', refreshSec: 300 });

    await launchOnTab('Instellingen');

    expect(screen.getByRole('radio', { name: 'Kazernealarm' })).toBeChecked();
    expectText('elke 5 min');
  });

  it('drops only the invalid favourite', async () => {
    const { places } = storageVersion1.favorites.state;
    await seedStorage('favorites', { places: [{ name: 7 }, ...places] });

    await launchOnTab('Favorieten');

    expectText('Winsum');
  });

  it('fetches the whole list again for an invalid cache', async () => {
    const [incident] = storeIncidents(1);
    await seedStorage('incidents', {
      cache: { incidents: [{ id: 7 }], lastFetchAt: incident.receivedAt },
    });

    await launchApp();

    expect(listHeadlines()).toEqual(['Melding 1']);
  });
});

describe('failing storage', () => {
  const { getItem, setItem } = deviceStorage;

  function failReads(failingKey: string) {
    deviceStorage.getItem = key =>
      key === failingKey
        ? Promise.reject(new Error('I/O error'))
        : getItem(key);
  }

  function failWrites() {
    deviceStorage.setItem = () => Promise.reject(new Error('Disk full'));
  }

  afterEach(() => {
    Object.assign(deviceStorage, { getItem, setItem });
  });

  it('does not overwrite favourites that it could not read', async () => {
    await seedFavorites(['Bedum']);
    const storedValue = await getItem('favorites');
    storeIncidents(1);
    failReads('favorites');
    await launchApp();

    await pressText('Melding 1');
    await pressLabel('Winsum toevoegen aan favorieten');

    expect(await getItem('favorites')).toBe(storedValue);
    expectText('Opslaan op dit toestel is mislukt');
  });

  it.each(['settings', 'favorites', 'subscription'])(
    "does not change the server's record when it cannot read %s",
    async key => {
      await seedVersion1();
      await launchApp();
      const { subscription } = fakes.server;
      failReads(key);

      await relaunchApp();

      expect(await getSyncedSubscription()).toEqual(subscription);
    },
  );

  it('shows the live list when it cannot read the cache', async () => {
    storeIncidents(1);
    failReads('incidents');

    await launchApp();

    expect(listHeadlines()).toEqual(['Melding 1']);
  });

  it('applies a setting that it cannot save, and says so', async () => {
    await launchApp();
    failWrites();

    await toggleCheckbox('Politie');

    expect(screen.getByRole('checkbox', { name: 'Politie' })).not.toBeChecked();
    expectText('Opslaan op dit toestel is mislukt');
  });

  it('gives no toast for each poll that it cannot save', async () => {
    await launchApp();
    failWrites();
    storeIncidents(1);

    await advanceToNextPoll();

    expect(listToasts()).toEqual([]);
  });
});
