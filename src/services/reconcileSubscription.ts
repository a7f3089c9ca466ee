import { DAY_MS } from '@torenwacht/common/time';
import { useFavoriteStore } from '../stores/favoriteStore';
import { assertKeyLoaded } from '../stores/persistence';
import { useSettingsStore } from '../stores/settingsStore';
import {
  useSubscriptionStore,
  type RegistrationStatus,
} from '../stores/subscriptionStore';
import { buildAlertPreferences } from '../utils/alertPreferences';
import { hasElapsed } from '../utils/hasElapsed';
import type { AppDependencies } from './dependencies';

const RENEWAL_INTERVAL_MS = 7 * DAY_MS;
const RECORD_STORAGE_KEYS = ['settings', 'favorites', 'subscription'];

const { getState, setState } = useSubscriptionStore;

async function deleteRecord({ apiClient }: AppDependencies): Promise<void> {
  const { installId, syncedRecord, isSyncPending } = getState();
  // A PUT without a response may still have reached the server.
  const mayExist = syncedRecord !== null || isSyncPending;
  if (installId !== null && mayExist) {
    setState({ isSyncPending: true, registrationStatus: 'pending' });
    await apiClient.deleteSubscription(installId);
    setState({ isSyncPending: false, syncedRecord: null, pushToken: null });
  }
}

async function putRecord(
  { apiClient, pushGateway, createInstallId }: AppDependencies,
  pushToken: string,
): Promise<void> {
  const state = getState();
  const settings = useSettingsStore.getState();
  const installId = state.installId ?? createInstallId();
  const record = {
    installId,
    pushToken,
    platform: pushGateway.platform,
    tone: settings.tone,
    ...buildAlertPreferences(settings, useFavoriteStore.getState()),
  };
  const serializedRecord = JSON.stringify(record);
  const isCurrent =
    serializedRecord === state.syncedRecord &&
    !state.isSyncPending &&
    !hasElapsed(state.updatedAtMs, RENEWAL_INTERVAL_MS);
  if (isCurrent) {
    return;
  }

  // The server ignores an older updatedAt, also when the clock was set back.
  const updatedAtMs = Math.max(Date.now(), state.updatedAtMs + 1);
  setState({
    installId,
    pushToken,
    updatedAtMs,
    isSyncPending: true,
    registrationStatus: 'pending',
  });
  await apiClient.putSubscription({
    ...record,
    updatedAt: new Date(updatedAtMs).toISOString(),
  });
  setState({ isSyncPending: false, syncedRecord: serializedRecord });
}

/**
 * Makes the server's record agree with the permission, settings and favourites.
 * Sends nothing when it already does. Rejects when a request fails.
 */
export async function reconcileSubscription(
  dependencies: AppDependencies,
): Promise<RegistrationStatus> {
  const permission = await dependencies.pushGateway.getPermission();
  setState({ permission });

  // The defaults of an unreadable store must not replace the user's choices.
  RECORD_STORAGE_KEYS.forEach(assertKeyLoaded);

  // Android 12 and older grant the permission at installation, without a prompt.
  const { notifyEnabled, onboardingDone } = useSettingsStore.getState();
  if (permission !== 'granted' || !notifyEnabled || !onboardingDone) {
    await deleteRecord(dependencies);
    return 'off';
  }
  const pushToken = await dependencies.pushGateway.register();
  if (pushToken === null) {
    return 'unavailable';
  }
  await putRecord(dependencies, pushToken);
  return 'active';
}
