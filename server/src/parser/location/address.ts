import type { LocationPrecision } from '@torenwacht/common/incident';
import type { Coordinates } from '@torenwacht/common/places';
import { restoreNameCase } from '../letterCase';
import { sliceText, type Token } from '../tokens';

export interface Pin extends Coordinates {
  precision: LocationPrecision;
}

export interface Address {
  street: string | null;
  siteName: string | null;
  /** Null unless the gazetteer has the street or the road position. */
  pin: Pin | null;
}

export const NO_ADDRESS: Address = { street: null, siteName: null, pin: null };

export function createPin(
  { lat, lon }: Coordinates,
  precision: LocationPrecision,
): Pin {
  return { lat, lon, precision };
}

export function formatSiteName(
  text: string,
  siteTokens: Token[],
): string | null {
  const siteName = sliceText(text, siteTokens);
  return /\p{L}{2}/u.test(siteName) ? restoreNameCase(siteName, text) : null;
}
