import type { Ad } from '@torenwacht/common/ads';
import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { createPersistOptions } from './persistence';

interface AdState {
  ads: Ad[];
  refreshedAtMs: number;
  reportedAdIds: string[];
  /** The ad that the user tapped in the list. */
  openedAd: Ad | null;
}

export const useAdStore = create<AdState>()(
  persist(
    (): AdState => ({
      ads: [],
      refreshedAtMs: 0,
      reportedAdIds: [],
      openedAd: null,
    }),
    createPersistOptions<AdState>('ads', {
      reportedAdIds: v.array(v.string()),
    }),
  ),
);

/** Returns the loaded ads that the user has not reported. */
export function useAds(): Ad[] {
  return useAdStore(
    useShallow(({ ads, reportedAdIds }) =>
      ads.filter(({ id }) => !reportedAdIds.includes(id)),
    ),
  );
}

export function storeAds(ads: Ad[]): void {
  useAdStore.setState({ ads, refreshedAtMs: Date.now() });
}

export function hideAd(adId: string): void {
  useAdStore.setState(state => ({
    reportedAdIds: [...state.reportedAdIds, adId],
  }));
}

export function setOpenedAd(openedAd: Ad | null): void {
  useAdStore.setState({ openedAd });
}
