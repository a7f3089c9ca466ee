import type { Ad, AdReport } from '@torenwacht/common/ads';

export interface AdProvider {
  fetchAds(): Promise<Ad[]>;
  reportAd(report: AdReport): Promise<void>;
}
