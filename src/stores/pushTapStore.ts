import { create } from 'zustand';

/** Holds a tapped push until the navigator can show its incident. */
export const usePushTapStore = create<{ pendingIncidentId: string | null }>(
  () => ({ pendingIncidentId: null }),
);

export function setPendingIncidentId(pendingIncidentId: string | null): void {
  usePushTapStore.setState({ pendingIncidentId });
}
