import { SECOND_MS } from '@torenwacht/common/time';
import { useSubscriptionStore } from '../stores/subscriptionStore';
import { hasHttpStatus } from './apiClient';
import type { AppDependencies } from './dependencies';
import { reconcileSubscription } from './reconcileSubscription';

const SYNC_DEBOUNCE_MS = 2 * SECOND_MS;

export type TestAlarmResult = 'sent' | 'rateLimited' | 'failed';

export interface SubscriptionSync {
  /** Syncs after the debounce. */
  scheduleSync(): void;
  cancelScheduledSync(): void;
  /** Syncs as soon as the sync in progress has ended. Never rejects. */
  runSync(): Promise<void>;
  retryFailedSync(): void;
  /** Shows the system prompt, then syncs. Never rejects. */
  requestPermission(): Promise<void>;
  sendTestAlarm(): Promise<TestAlarmResult>;
}

export function createSubscriptionSync(
  dependencies: AppDependencies,
): SubscriptionSync {
  const { getState, setState } = useSubscriptionStore;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let syncQueue = Promise.resolve();

  function cancelScheduledSync(): void {
    clearTimeout(debounceTimer);
  }

  function runSync(): Promise<void> {
    cancelScheduledSync();
    syncQueue = syncQueue.then(async () => {
      try {
        const registrationStatus = await reconcileSubscription(dependencies);
        setState({ registrationStatus });
      } catch {
        setState({ registrationStatus: 'failed' });
      }
    });
    return syncQueue;
  }

  return {
    scheduleSync() {
      cancelScheduledSync();
      debounceTimer = setTimeout(runSync, SYNC_DEBOUNCE_MS);
    },
    cancelScheduledSync,
    runSync,
    retryFailedSync() {
      if (getState().registrationStatus === 'failed') {
        runSync();
      }
    },
    async requestPermission() {
      const permission = await dependencies.pushGateway
        .requestPermission()
        .catch(() => getState().permission);
      setState({ permission });
      await runSync();
    },
    async sendTestAlarm() {
      // The PUT restores a record that the server has dropped.
      setState({ isSyncPending: true });
      await runSync();
      const { installId, registrationStatus } = getState();
      if (installId === null || registrationStatus !== 'active') {
        return 'failed';
      }
      try {
        await dependencies.apiClient.requestTestAlarm(installId);
        return 'sent';
      } catch (error) {
        return hasHttpStatus(error, 429) ? 'rateLimited' : 'failed';
      }
    },
  };
}
