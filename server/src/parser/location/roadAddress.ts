import type { Place } from '@torenwacht/common/places';
import type { MessageLayout } from '../messageLayout';
import { getKey, type Token } from '../tokens';
import { createPin, formatSiteName, type Address, type Pin } from './address';
import { getDistanceMeters } from './geometry';
import { isKnownRoad, locateRoadPosition } from './roadMarkers';
import { parseStreetAddress } from './streetAddress';
import { matchStreet } from './streetMatch';

const ROAD_PATTERN = /^[an]\d{1,3}$/;
const PROVINCIAL_ROAD_PATTERN = /^n\d{3}$/;
const KILOMETER_PATTERN = /^\d{1,3}[,.]\d{1,3}$/;
const CARRIAGEWAYS = new Map([
  ['li', 'links'],
  ['re', 'rechts'],
]);

/** A marker farther than this beyond its place's edge has a corrupted number. */
const MAX_MARKER_DISTANCE_METERS = 6000;

/** A ward such as "A2" has no markers, carriageway or kilometre. */
function findRoadIndex(tokens: Token[]): number {
  return tokens.findIndex(
    ({ key }, index) =>
      ROAD_PATTERN.test(key) &&
      (isKnownRoad(key) ||
        PROVINCIAL_ROAD_PATTERN.test(key) ||
        CARRIAGEWAYS.has(getKey(tokens, index + 1)) ||
        KILOMETER_PATTERN.test(getKey(tokens, index + 1))),
  );
}

function findMarkerPin(
  road: string,
  km: number,
  place: Place | null,
): Pin | null {
  const marker = locateRoadPosition(road, km);
  if (
    !marker ||
    !place ||
    getDistanceMeters(marker, place) >
      place.radiusMeters + MAX_MARKER_DISTANCE_METERS
  ) {
    return null;
  }
  return createPin(marker, 'road');
}

/**
 * Reads `tokens` as "[site] road [carriageway] [- name] [kilometre]". Returns
 * null when they name no road.
 */
export function parseRoadAddress(
  layout: MessageLayout,
  tokens: Token[],
  place: Place | null,
): Address | null {
  const roadIndex = findRoadIndex(tokens);
  // A registered street can end in a road number: "Rijksweg A7".
  if (
    roadIndex === -1 ||
    (roadIndex === tokens.length - 1 && place && matchStreet(tokens, place))
  ) {
    return null;
  }
  const road = getKey(tokens, roadIndex).toUpperCase();
  const carriageway = CARRIAGEWAYS.get(getKey(tokens, roadIndex + 1));
  const roadLabel = carriageway ? `${road} ${carriageway}` : road;
  const siteName = layout.isFreeText
    ? null
    : formatSiteName(layout.text, tokens.slice(0, roadIndex));
  const kilometerIndex = tokens.findIndex(({ key }) =>
    KILOMETER_PATTERN.test(key),
  );
  const nameTokens = tokens.slice(
    roadIndex + (carriageway ? 2 : 1),
    kilometerIndex > roadIndex ? kilometerIndex : undefined,
  );
  const namedAddress = parseStreetAddress(layout, nameTokens, place);

  if (kilometerIndex === -1) {
    return {
      street: namedAddress.street ?? roadLabel,
      siteName,
      pin: namedAddress.pin,
    };
  }
  const km = Number(getKey(tokens, kilometerIndex).replace(',', '.'));
  // Not every service adds the local name, so it stays out of `street`.
  const localName = formatSiteName(layout.text, nameTokens)?.replace(
    /^Kp /,
    'Knooppunt ',
  );
  return {
    street: `${roadLabel}, km ${km.toFixed(1).replace('.', ',')}`,
    siteName: [siteName, localName].filter(Boolean).join(' ') || null,
    pin: findMarkerPin(road, km, place) ?? namedAddress.pin,
  };
}
