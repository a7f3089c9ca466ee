import type { Place } from '@torenwacht/common/places';
import { getKey, joinKeys, type Token } from '../tokens';
import {
  STREET_ENDING,
  STREET_MODIFIERS,
  STREET_PART_SUFFIXES,
} from '../vocabulary/addressWords';
import { isCorruptedName } from './corruptedNames';
import { getDistanceMeters, interpolateCoordinates } from './geometry';
import {
  createAbbreviatedKey,
  listStreetsByAbbreviatedKey,
  listStreetsByKey,
  listStreetsInPlace,
  MAX_STREET_TOKEN_COUNT,
  type Street,
} from './streetRegister';

const MAX_PART_DISTANCE_METERS = 1000;
/** Without its prefixes, "De Laan" or "A-kade" is too little to match on. */
const MIN_ABBREVIATED_KEY_LENGTH = 5;
/** Shorter stems differ by one letter too often: "Perkstraat", "Kerkstraat". */
const MIN_CORRUPTED_STEM_LENGTH = 6;

export interface StreetMatch {
  street: Street;
  startIndex: number;
}

type StreetLookup = (nameTokens: Token[], place: Place) => Street | undefined;

/**
 * Returns the street in `place` when `streets` has just one name there. A
 * village in two municipalities can have a row for that name in each.
 */
function selectOnlyStreet(streets: Street[], place: Place): Street | undefined {
  const localStreets = streets.filter(
    ({ placeName }) => placeName === place.name,
  );
  if (localStreets.some(({ key }) => key !== localStreets[0]?.key)) {
    return undefined;
  }
  return (
    localStreets.find(
      ({ municipality }) => municipality === place.municipality,
    ) ?? localStreets[0]
  );
}

const findExactStreet: StreetLookup = (nameTokens, place) =>
  selectOnlyStreet(listStreetsByKey(joinKeys(nameTokens)), place);

const findAbbreviatedStreet: StreetLookup = (nameTokens, place) => {
  const key = createAbbreviatedKey(nameTokens);
  return key.length < MIN_ABBREVIATED_KEY_LENGTH
    ? undefined
    : selectOnlyStreet(listStreetsByAbbreviatedKey(key), place);
};

/** Joins the register's "Hoofdstraat O" and "Hoofdstraat W" into one street. */
const findSplitStreet: StreetLookup = (nameTokens, place) => {
  const key = createAbbreviatedKey(nameTokens);
  const [first, second] = [...STREET_PART_SUFFIXES].flatMap(
    suffix =>
      selectOnlyStreet(listStreetsByAbbreviatedKey(key + suffix), place) ?? [],
  );
  if (
    !first ||
    !second ||
    getDistanceMeters(first, second) > MAX_PART_DISTANCE_METERS
  ) {
    return undefined;
  }
  return {
    ...first,
    ...interpolateCoordinates(first, second, 0.5),
    name: first.name.replace(/[ -][^ -]+$/, ''),
    radiusMeters: first.radiusMeters + second.radiusMeters,
  };
};

const findCorruptedStreet: StreetLookup = (nameTokens, place) => {
  const key = joinKeys(nameTokens);
  // A name that exists elsewhere is intact: here it is a street without addresses.
  const isIntact =
    listStreetsByAbbreviatedKey(createAbbreviatedKey(nameTokens)).length > 0;
  if (
    isIntact ||
    key.replace(STREET_ENDING, '').length < MIN_CORRUPTED_STEM_LENGTH
  ) {
    return undefined;
  }
  const street = selectOnlyStreet(
    listStreetsInPlace(place.name).filter(candidate =>
      isCorruptedName(key, candidate.key),
    ),
    place,
  );
  const isOtherWholeName =
    STREET_ENDING.test(key) && street?.key.startsWith(key);
  return isOtherWholeName ? undefined : street;
};

/** Returns the longest run at the end of `tokens` that a lookup recognizes. */
function matchLongestSuffix(
  tokens: Token[],
  place: Place,
  lookups: StreetLookup[],
): StreetMatch | null {
  const minIndex = Math.max(0, tokens.length - MAX_STREET_TOKEN_COUNT);
  for (let startIndex = minIndex; startIndex < tokens.length; startIndex++) {
    for (const findStreet of lookups) {
      const street = findStreet(tokens.slice(startIndex), place);
      if (street && !STREET_MODIFIERS.has(getKey(tokens, startIndex - 1))) {
        return { street, startIndex };
      }
    }
  }
  return null;
}

/** Matches a street of `place`, in full or abbreviated, at the end of `tokens`. */
export function matchStreet(tokens: Token[], place: Place): StreetMatch | null {
  const exactMatch = matchLongestSuffix(tokens, place, [findExactStreet]);
  // The "A" in "Hoge der A Brugstraat" ends a street and is not an initial.
  const remainingTokens = tokens.slice(0, exactMatch?.startIndex);
  if (
    exactMatch &&
    (remainingTokens.length === 0 ||
      matchLongestSuffix(remainingTokens, place, [findExactStreet]))
  ) {
    return exactMatch;
  }
  const abbreviatedMatch = matchLongestSuffix(tokens, place, [
    findAbbreviatedStreet,
  ]);
  const isAbbreviatedLonger =
    abbreviatedMatch && abbreviatedMatch.startIndex < remainingTokens.length;
  return isAbbreviatedLonger ? abbreviatedMatch : exactMatch;
}

/** Like matchStreet, for a name that is incomplete or has a bit error. */
export function matchInexactStreet(
  tokens: Token[],
  place: Place,
): StreetMatch | null {
  return matchLongestSuffix(tokens, place, [
    findSplitStreet,
    findCorruptedStreet,
  ]);
}
