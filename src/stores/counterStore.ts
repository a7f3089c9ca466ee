import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from './persistence';

const OPENS_PER_INTERSTITIAL = 3;
const OPENS_BEFORE_REVIEW = 15;

interface CounterState {
  openedCount: number;
  openSinceInterstitial: number;
  reviewAsked: boolean;
  lastSeenIncidentId: string | null;
  /** The newest incident that arrived since launch, after the first load. */
  lastArrivedIncidentId: string | null;
  isInterstitialDue: boolean;
  /** True while a Detail that a push opened is on screen. */
  arePromptsDeferred: boolean;
}

export const useCounterStore = create<CounterState>()(
  persist(
    (): CounterState => ({
      openedCount: 0,
      openSinceInterstitial: 0,
      reviewAsked: false,
      lastSeenIncidentId: null,
      lastArrivedIncidentId: null,
      isInterstitialDue: false,
      arePromptsDeferred: false,
    }),
    createPersistOptions<CounterState>('counters', {
      openedCount: v.number(),
      openSinceInterstitial: v.number(),
      reviewAsked: v.boolean(),
      lastSeenIncidentId: v.string(),
    }),
  ),
);

export function recordDetailOpen(): void {
  useCounterStore.setState(state => {
    const isLimitReached =
      state.openSinceInterstitial + 1 >= OPENS_PER_INTERSTITIAL;
    return {
      openedCount: state.openedCount + 1,
      openSinceInterstitial: isLimitReached
        ? 0
        : state.openSinceInterstitial + 1,
      isInterstitialDue: state.isInterstitialDue || isLimitReached,
    };
  });
}

export function setPromptsDeferred(arePromptsDeferred: boolean): void {
  useCounterStore.setState({ arePromptsDeferred });
}

export function dismissInterstitial(): void {
  useCounterStore.setState({ isInterstitialDue: false });
}

export function recordReviewRequest(): void {
  useCounterStore.setState({ reviewAsked: true });
}

export function recordArrival(lastArrivedIncidentId: string): void {
  useCounterStore.setState({ lastArrivedIncidentId });
}

export function markArrivalsSeen(): void {
  useCounterStore.setState(state => ({
    lastSeenIncidentId: state.lastArrivedIncidentId,
  }));
}

export function selectHasUnseenArrivals(state: CounterState): boolean {
  return (
    state.lastArrivedIncidentId !== null &&
    state.lastArrivedIncidentId !== state.lastSeenIncidentId
  );
}

export function selectIsInterstitialVisible(state: CounterState): boolean {
  return state.isInterstitialDue && !state.arePromptsDeferred;
}

export function selectIsReviewDue(state: CounterState): boolean {
  return (
    state.openedCount >= OPENS_BEFORE_REVIEW &&
    !state.reviewAsked &&
    !state.isInterstitialDue &&
    !state.arePromptsDeferred
  );
}

export function selectInterstitialCount(state: CounterState): number {
  return Math.floor(state.openedCount / OPENS_PER_INTERSTITIAL);
}
