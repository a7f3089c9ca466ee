import { useAdStore } from './adStore';
import { useConnectionStore } from './connectionStore';
import { useCounterStore } from './counterStore';
import { useFavoriteStore } from './favoriteStore';
import { useIncidentStore } from './incidentStore';
import { useSettingsStore } from './settingsStore';
import { useSubscriptionStore } from './subscriptionStore';
import { useUnitStore } from './unitStore';

export const PERSISTED_STORES = [
  useAdStore,
  useConnectionStore,
  useCounterStore,
  useFavoriteStore,
  useIncidentStore,
  useSettingsStore,
  useSubscriptionStore,
  useUnitStore,
];

/** Loads every store. One whose data is unreadable keeps its defaults. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(store => store.persist.rehydrate()));
}
