import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useClockStore } from '../../src/stores/clockStore';
import { PERSISTED_STORES } from '../../src/stores/hydrateStores';
import { usePushTapStore } from '../../src/stores/pushTapStore';
import type { Settings } from '../../src/stores/settingsStore';
import { useToastStore } from '../../src/stores/toastStore';

export const deviceStorage = createAsyncStorage('torenwacht');

export async function seedStorage(key: string, state: object) {
  await deviceStorage.setMany({ [key]: JSON.stringify({ state, version: 1 }) });
}

/** Stores the settings of a user who has finished the onboarding. */
export async function seedSettings(settings: Partial<Settings> = {}) {
  await seedStorage('settings', { onboardingDone: true, ...settings });
}

export async function seedFavorites(
  placeNames: string[],
  stationNames: string[] = [],
) {
  const buildFavorite = (name: string, index: number) => ({
    name,
    municipality: 'Het Hogeland',
    addedAt: new Date(Date.UTC(2026, 11, index + 1)).toISOString(),
  });
  await seedStorage('favorites', {
    places: placeNames.map(buildFavorite),
    stations: stationNames.map(buildFavorite),
  });
}

async function readStorage() {
  return deviceStorage.getMany(await deviceStorage.getAllKeys());
}

/** Returns every store to its initial state, and leaves the storage as it is. */
export async function resetStores() {
  const entries = await readStorage();
  const stores = [
    ...PERSISTED_STORES,
    useClockStore,
    usePushTapStore,
    useToastStore,
  ];
  for (const store of stores) {
    await store.setState(store.getInitialState(), true);
  }
  await deviceStorage.clear();
  await deviceStorage.setMany(entries);
}

/** Lists the whole stored cache, of which a list renders only the top. */
export async function listCachedHeadlines() {
  const { state } = JSON.parse(await deviceStorage.getItem('incidents'));
  return state.cache.incidents.map(({ readableText }) => readableText);
}
