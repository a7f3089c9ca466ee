import type { Ad } from '@torenwacht/common/ads';
import type { Incident } from '@torenwacht/common/incident';
import { getDayNumber } from './formatTime';

type ListAdType = 'bannerAd' | 'nativeAd';

export type LiveItem =
  | { type: 'dayHeading'; key: string; dayNumber: number }
  | { type: 'incident'; key: string; incident: Incident }
  | { type: ListAdType; key: string; ad: Ad };

const BANNER_INTERVAL = 3;
const NATIVE_AD_INTERVAL = 8;

function getAdType(cardPosition: number): ListAdType | null {
  if (cardPosition % NATIVE_AD_INTERVAL === 0) {
    return 'nativeAd';
  }
  return cardPosition % BANNER_INTERVAL === 0 ? 'bannerAd' : null;
}

/** Interleaves day headings and `ads`, in rotation, with the incident cards. */
export function buildLiveItems(incidents: Incident[], ads: Ad[]): LiveItem[] {
  const items: LiveItem[] = [];
  let previousDayNumber: number | null = null;
  let adCount = 0;

  incidents.forEach((incident, index) => {
    const dayNumber = getDayNumber(Date.parse(incident.dispatchedAt));
    if (dayNumber !== previousDayNumber) {
      items.push({ type: 'dayHeading', key: `day-${dayNumber}`, dayNumber });
      previousDayNumber = dayNumber;
    }
    items.push({ type: 'incident', key: incident.id, incident });

    const adType = getAdType(index + 1);
    const ad = ads[adCount % ads.length];
    if (adType && ad) {
      items.push({ type: adType, key: `ad-${adCount}`, ad });
      adCount += 1;
    }
  });
  return items;
}
