import type { Incident } from '@torenwacht/common/incident';
import { SECOND_MS } from '@torenwacht/common/time';
import i18n from '../i18n/i18n';
import {
  recordConnectionFailure,
  recordPollSuccess,
  useConnectionStore,
} from '../stores/connectionStore';
import { getLastFetchAt, storePolledIncidents } from '../stores/incidentStore';
import { useSettingsStore } from '../stores/settingsStore';
import { displayError } from '../stores/toastStore';
import type { ApiClient } from './apiClient';

/** The delays after the first and second failure; later ones use the interval. */
const RETRY_DELAYS_MS = [5 * SECOND_MS, 15 * SECOND_MS];

interface IncidentPollerOptions {
  apiClient: ApiClient;
  /** Receives the new incidents of a poll, except those of the first load. */
  onArrival: (incidents: Incident[]) => void;
  onSuccess: () => void;
}

export interface IncidentPoller {
  /** Polls as soon as no poll is active, and then at the interval. */
  startPolling(): void;
  stopPolling(): void;
  /** Restarts the timer with the current interval. */
  scheduleNextPoll(): void;
  /** Polls now, and reports a failure also during a known outage. */
  refreshManually(): Promise<void>;
}

function reportConnectionFailure(): void {
  displayError(i18n.t('common.connectionFailed'));
}

export function createIncidentPoller({
  apiClient,
  onArrival,
  onSuccess,
}: IncidentPollerOptions): IncidentPoller {
  let isRunning = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activePoll: Promise<void> | null = null;
  /** Whether the active poll began before the last resume or reconnection. */
  let isActivePollStale = false;

  function scheduleNextPoll(): void {
    clearTimeout(timer);
    if (isRunning) {
      const intervalMs = useSettingsStore.getState().refreshSec * SECOND_MS;
      timer = setTimeout(
        runPoll,
        RETRY_DELAYS_MS[failureCount - 1] ?? intervalMs,
      );
    }
  }

  function handleResponse(incidents: Incident[]): void {
    const { lastPollResult, lastPollSucceededAt } =
      useConnectionStore.getState();
    const isFirstLoad =
      lastPollResult === 'none' || lastPollSucceededAt === null;
    const newIncidents = storePolledIncidents(incidents);
    failureCount = 0;
    recordPollSuccess();
    if (!isFirstLoad) {
      onArrival(newIncidents);
    }
    onSuccess();
  }

  function handleFailure(): void {
    // A request can fail because the app was suspended, which is not an outage.
    if (!isRunning || isActivePollStale) {
      return;
    }
    failureCount += 1;
    recordConnectionFailure();
    if (failureCount === 1) {
      reportConnectionFailure();
    }
  }

  /** Joins the poll in progress, if there is one. */
  function runPoll(): Promise<void> {
    activePoll ??= apiClient
      .fetchIncidents(getLastFetchAt())
      .then(handleResponse, handleFailure)
      .finally(() => {
        activePoll = null;
        if (isRunning && isActivePollStale) {
          runPoll();
        } else {
          scheduleNextPoll();
        }
        isActivePollStale = false;
      });
    return activePoll;
  }

  return {
    startPolling() {
      isRunning = true;
      isActivePollStale = activePoll !== null;
      runPoll();
    },
    stopPolling() {
      isRunning = false;
      clearTimeout(timer);
    },
    scheduleNextPoll,
    async refreshManually() {
      await runPoll();
      // handleFailure reports only the first failure of an outage.
      if (failureCount > 1) {
        reportConnectionFailure();
      }
    },
  };
}
