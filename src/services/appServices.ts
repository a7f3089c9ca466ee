import { SECOND_MS } from '@torenwacht/common/time';
import { AppState, type AppStateStatus } from 'react-native';
import { setOpenedAd } from '../stores/adStore';
import { updateClock } from '../stores/clockStore';
import { recordConnectionFailure } from '../stores/connectionStore';
import { dismissInterstitial } from '../stores/counterStore';
import { useFavoriteStore } from '../stores/favoriteStore';
import { pruneCache, storePushedIncident } from '../stores/incidentStore';
import { setPendingIncidentId } from '../stores/pushTapStore';
import { useSettingsStore } from '../stores/settingsStore';
import { dismissToast } from '../stores/toastStore';
import type { Unsubscribe } from '../types/unsubscribe';
import { announceArrivals } from './announceArrivals';
import type { AppDependencies } from './dependencies';
import { createIncidentPoller, type IncidentPoller } from './incidentPoller';
import { refreshServerData } from './refreshServerData';
import {
  createSubscriptionSync,
  type SubscriptionSync,
} from './subscriptionSync';

const CLOCK_TICK_MS = 10 * SECOND_MS;

/** The dependencies, and the long-running services that are built on them. */
export interface AppServices extends AppDependencies {
  poller: IncidentPoller;
  subscriptionSync: SubscriptionSync;
}

export function createAppServices(dependencies: AppDependencies): AppServices {
  const subscriptionSync = createSubscriptionSync(dependencies);
  const poller = createIncidentPoller({
    apiClient: dependencies.apiClient,
    onArrival: incidents => announceArrivals(incidents, dependencies.haptics),
    onSuccess() {
      refreshServerData(dependencies);
      subscriptionSync.retryFailedSync();
    },
  });
  return { ...dependencies, poller, subscriptionSync };
}

function observeAppState({
  poller,
  subscriptionSync,
}: AppServices): Unsubscribe {
  let clockTimer: ReturnType<typeof setInterval> | undefined;

  function leaveForeground(): void {
    clearInterval(clockTimer);
    poller.stopPolling();
  }

  function enterForeground(): void {
    clearInterval(clockTimer);
    clockTimer = setInterval(updateClock, CLOCK_TICK_MS);
    updateClock();
    pruneCache();
    poller.startPolling();
  }

  function handleAppState(appState: AppStateStatus): void {
    // On leaving this flushes the debounce; on return it reads the permission.
    subscriptionSync.runSync();
    if (appState === 'active') {
      enterForeground();
    } else if (appState === 'background') {
      leaveForeground();
    }
  }

  subscriptionSync.runSync();
  // At launch, iOS can report "inactive" or "unknown".
  if (AppState.currentState !== 'background') {
    enterForeground();
  }
  const subscription = AppState.addEventListener('change', handleAppState);
  return () => {
    subscription.remove();
    leaveForeground();
  };
}

function observeNetwork({ networkMonitor, poller }: AppServices): Unsubscribe {
  let wasConnected = true;
  return networkMonitor.onConnectionChange(isConnected => {
    if (!isConnected) {
      recordConnectionFailure();
    } else if (!wasConnected && AppState.currentState !== 'background') {
      poller.startPolling();
    }
    wasConnected = isConnected;
  });
}

function observePushes(services: AppServices): Unsubscribe[] {
  const { pushGateway, haptics, subscriptionSync } = services;
  return [
    pushGateway.onTokenChange(subscriptionSync.runSync),
    pushGateway.onMessage(({ incident }) => {
      if (incident) {
        announceArrivals(storePushedIncident(incident), haptics);
      }
    }),
    pushGateway.onOpen(({ incident }) => {
      if (incident) {
        storePushedIncident(incident);
        setPendingIncidentId(incident.id);
      }
    }),
  ];
}

function observeStores({
  poller,
  subscriptionSync,
}: AppServices): Unsubscribe[] {
  return [
    useFavoriteStore.subscribe(subscriptionSync.scheduleSync),
    useSettingsStore.subscribe((settings, previousSettings) => {
      subscriptionSync.scheduleSync();
      if (settings.refreshSec !== previousSettings.refreshSec) {
        poller.scheduleNextPoll();
      }
    }),
  ];
}

/** On Android the stores outlive the activity; the next one must not show these. */
function closeOverlays(): void {
  dismissInterstitial();
  setOpenedAd(null);
  dismissToast();
}

/** Starts polling, syncing and push handling. The stores must be hydrated. */
export function startAppServices(services: AppServices): Unsubscribe {
  const unsubscribers = [
    observeAppState(services),
    observeNetwork(services),
    ...observePushes(services),
    ...observeStores(services),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    services.subscriptionSync.cancelScheduledSync();
    closeOverlays();
  };
}
