import type { Incident, LocationPrecision } from '@torenwacht/common/incident';
import { MUNICIPALITIES, type Coordinates } from '@torenwacht/common/places';
import type { PlatformOSType } from 'react-native';
import { formatAddress, joinParts } from './describeIncident';

export type MapPrecision = LocationPrecision | 'municipality';

export interface MapLocation extends Coordinates {
  precision: MapPrecision;
}

/** Matches a road position, which maps apps cannot search for. */
const ROAD_POSITION = /^[AN]\d+\b|, km \d/;

/** Returns the pin, else the municipality's centroid, else null. */
export function getMapLocation(incident: Incident): MapLocation | null {
  const { lat, lon, locationPrecision, municipality } = incident;
  if (lat !== null && lon !== null) {
    return { lat, lon, precision: locationPrecision ?? 'place' };
  }
  const centroid = MUNICIPALITIES.find(({ name }) => name === municipality);
  return centroid
    ? { lat: centroid.lat, lon: centroid.lon, precision: 'municipality' }
    : null;
}

/** Also escapes parentheses, which delimit the label in a geo URL. */
function encodeQueryText(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

/** Returns the URL for the system's maps app, or null without a destination. */
export function buildMapsUrl(
  incident: Incident,
  platform: PlatformOSType,
): string | null {
  const { lat, lon, street, siteName, place, locationPrecision } = incident;
  const streetName = street && !ROAD_POSITION.test(street) ? street : null;
  const destinationName = streetName ?? siteName;
  const isAddressMorePrecise =
    locationPrecision === 'place' && destinationName !== null;

  if (lat !== null && lon !== null && !isAddressMorePrecise) {
    const label = encodeQueryText(
      formatAddress(incident) || incident.readableText,
    );
    return platform === 'android'
      ? `geo:0,0?q=${lat},${lon}(${label})`
      : `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`;
  }
  if (place === null) {
    return null;
  }
  const address = encodeQueryText(joinParts([destinationName, place], ', '));
  return platform === 'android'
    ? `geo:0,0?q=${address}`
    : `https://maps.apple.com/?q=${address}`;
}
