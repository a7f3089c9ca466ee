import { DAY_MS, HOUR_MS } from '@torenwacht/common/time';
import { storeAds, useAdStore } from '../stores/adStore';
import { storeHealth } from '../stores/connectionStore';
import { storeUnits, useUnitStore } from '../stores/unitStore';
import { hasElapsed } from '../utils/hasElapsed';
import type { AppDependencies } from './dependencies';

const UNIT_REFRESH_INTERVAL_MS = DAY_MS;
const AD_REFRESH_INTERVAL_MS = HOUR_MS;

/**
 * Fetches the health, and the units and ads when they are due. After a failure
 * the health is unknown, the units and ads stay, and the next call tries again.
 */
export async function refreshServerData({
  apiClient,
  adProvider,
}: AppDependencies): Promise<void> {
  const requests = [
    apiClient.fetchHealth().then(storeHealth, () => storeHealth(null)),
  ];
  if (
    hasElapsed(useUnitStore.getState().refreshedAtMs, UNIT_REFRESH_INTERVAL_MS)
  ) {
    requests.push(apiClient.fetchUnits().then(storeUnits));
  }
  if (hasElapsed(useAdStore.getState().refreshedAtMs, AD_REFRESH_INTERVAL_MS)) {
    requests.push(adProvider.fetchAds().then(storeAds));
  }
  await Promise.allSettled(requests);
}
