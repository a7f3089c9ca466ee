import { adSchema, type Ad, type AdReport } from '@torenwacht/common/ads';
import type { AxiosInstance } from 'axios';
import * as v from 'valibot';
import { createListSchema } from '../utils/createListSchema';

export interface AdProvider {
  fetchAds(): Promise<Ad[]>;
  reportAd(report: AdReport): Promise<void>;
}

/** Gets ads from the app's own server. No request carries an identifier. */
export function createServerAdProvider(httpClient: AxiosInstance): AdProvider {
  return {
    async fetchAds() {
      const response = await httpClient.get<unknown>('/ads');
      return v.parse(createListSchema(adSchema), response.data);
    },
    async reportAd(report) {
      await httpClient.post('/ads/report', report);
    },
  };
}
