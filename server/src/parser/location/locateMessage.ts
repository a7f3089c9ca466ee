import type { Incident } from '@torenwacht/common/incident';
import { PLACES } from '@torenwacht/common/places';
import type { Bridge } from '@torenwacht/common/unitTable';
import { findLifeboatStation } from '../capcodes';
import type { MessageLayout } from '../messageLayout';
import { GERMANY, NORTHERN_PROVINCES } from '../vocabulary/placeWords';
import { createPin, NO_ADDRESS, type Address } from './address';
import {
  parseAddress,
  parseAdjacentAddress,
  type PlaceCandidate,
  type PlaceSelection,
} from './placeCandidates';
import type { PlaceMention } from './placeMentions';
import { selectPlace } from './placeSelection';
import { findPostcodeArea } from './postcodeAreas';
import type { RegionEvidence } from './regionEvidence';
import { parseRoadAddress } from './roadAddress';
import { hasStreetEnding } from './unregisteredStreet';

export type MessageLocation = Pick<
  Incident,
  | 'place'
  | 'municipality'
  | 'street'
  | 'siteName'
  | 'isOutsideProvince'
  | 'lat'
  | 'lon'
  | 'locationPrecision'
>;

interface LocationInput {
  layout: MessageLayout;
  evidence: RegionEvidence;
  bridges: Bridge[];
  capcodes: string[];
}

const ADJACENT_AREAS = [...NORTHERN_PROVINCES, GERMANY];

const placesByName = new Map(PLACES.map(place => [place.name, place]));
const nameListFormat = new Intl.ListFormat('nl');

/** Falls back to the pin of `placeName` when that is a place in the province. */
function createLocation(
  placeName: string | null,
  { street, siteName, pin }: Address,
): MessageLocation {
  const place = placesByName.get(placeName ?? '');
  const bestPin = pin ?? (place && createPin(place, 'place'));
  return {
    place: placeName,
    municipality: place?.municipality ?? null,
    street,
    siteName,
    isOutsideProvince: false,
    lat: bestPin?.lat ?? null,
    lon: bestPin?.lon ?? null,
    locationPrecision: bestPin?.precision ?? null,
  };
}

function locateLocalPlace(
  layout: MessageLayout,
  { place, address }: PlaceCandidate,
): MessageLocation {
  const postcodeArea = findPostcodeArea(layout.tokens, place);
  const pin =
    address.pin ?? (postcodeArea ? createPin(postcodeArea, 'place') : null);
  return createLocation(place.name, { ...address, pin });
}

/** Of several namesakes, only a single one next to the province gets a pin. */
function locateExternalPlace(
  layout: MessageLayout,
  mention: PlaceMention,
): MessageLocation {
  const adjacentPlaces = mention.externalPlaces.filter(({ province }) =>
    ADJACENT_AREAS.includes(province),
  );
  const places =
    adjacentPlaces.length > 0 ? adjacentPlaces : mention.externalPlaces;
  const onlyPlace = places.length === 1 ? places[0] : undefined;
  const pin = onlyPlace?.coordinates
    ? createPin(onlyPlace.coordinates, 'place')
    : null;
  return {
    ...createLocation(null, {
      ...parseAdjacentAddress(layout, mention, null),
      pin,
    }),
    place: places[0]?.name ?? null,
    municipality: onlyPlace?.municipality ?? null,
    isOutsideProvince: true,
  };
}

function locateSelection(
  layout: MessageLayout,
  { mention, candidates }: PlaceSelection,
): MessageLocation {
  const [candidate, ...otherCandidates] = candidates;
  if (!candidate) {
    return locateExternalPlace(layout, mention);
  }
  return otherCandidates.length === 0
    ? locateLocalPlace(layout, candidate)
    : createLocation(candidate.place.baseName, {
        ...candidate.address,
        pin: null,
      });
}

/** Keeps the street or road of a message that was cut off before its place. */
function locateWithoutPlace(layout: MessageLayout): MessageLocation {
  const { tokens, bodyIndex, trailerIndex } = layout;
  if (layout.isFreeText) {
    return createLocation(null, NO_ADDRESS);
  }
  const bodyTokens = tokens.slice(bodyIndex, trailerIndex);
  // Without a place after it, a road position is part of the trailer.
  const address = hasStreetEnding(bodyTokens)
    ? parseAddress(layout, bodyTokens, null)
    : layout.incidentClass &&
      parseRoadAddress(layout, tokens.slice(bodyIndex), null);
  return createLocation(null, address ?? NO_ADDRESS);
}

/** Locates by the addressed bridge, the text, or the lifeboat station. */
export function locateMessage({
  layout,
  evidence,
  bridges,
  capcodes,
}: LocationInput): MessageLocation {
  if (bridges[0]) {
    const siteName = nameListFormat.format(
      new Set(bridges.map(({ name }) => name)),
    );
    return createLocation(bridges[0].place, { ...NO_ADDRESS, siteName });
  }
  const selection = selectPlace(layout, evidence);
  if (selection) {
    return locateSelection(layout, selection);
  }
  const lifeboatStation = findLifeboatStation(capcodes);
  return lifeboatStation
    ? createLocation(lifeboatStation, NO_ADDRESS)
    : locateWithoutPlace(layout);
}
