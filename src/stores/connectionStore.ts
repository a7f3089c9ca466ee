import type { Health } from '@torenwacht/common/health';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Unsubscribe } from '../types/unsubscribe';
import { createPersistOptions, epochMsSchema } from './persistence';

interface ConnectionState {
  /** The outcome of the last poll since launch; a lost network counts as failed. */
  lastPollResult: 'none' | 'succeeded' | 'failed';
  /** Device time, in epoch milliseconds. */
  lastPollSucceededAt: number | null;
  /** Null while the server's health is unknown. */
  health: Health | null;
}

export const useConnectionStore = create<ConnectionState>()(
  persist(
    (): ConnectionState => ({
      lastPollResult: 'none',
      lastPollSucceededAt: null,
      health: null,
    }),
    createPersistOptions<ConnectionState>('connection', {
      lastPollSucceededAt: epochMsSchema,
    }),
  ),
);

export function useIsOffline(): boolean {
  return useConnectionStore(state => state.lastPollResult === 'failed');
}

export function useIsReceptionDown(): boolean {
  return useConnectionStore(state => state.health?.reception === 'down');
}

export function recordPollSuccess(): void {
  useConnectionStore.setState({
    lastPollResult: 'succeeded',
    lastPollSucceededAt: Date.now(),
  });
}

export function recordConnectionFailure(): void {
  useConnectionStore.setState({ lastPollResult: 'failed', health: null });
}

export function storeHealth(health: Health | null): void {
  useConnectionStore.setState({ health });
}

export function observePollSuccess(listener: () => void): Unsubscribe {
  return useConnectionStore.subscribe((state, previousState) => {
    if (state.lastPollSucceededAt !== previousState.lastPollSucceededAt) {
      listener();
    }
  });
}
