import { create } from 'zustand';
import { getDayNumber } from '../utils/formatTime';

/** The device time for labels. Select the label, so that a tick renders little. */
export const useClockStore = create<{ nowMs: number }>(() => ({
  nowMs: Date.now(),
}));

export function updateClock(): void {
  useClockStore.setState({ nowMs: Date.now() });
}

export function useTodayNumber(): number {
  return useClockStore(state => getDayNumber(state.nowMs));
}
