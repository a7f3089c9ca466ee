import { getPlaceName, type Coordinates } from '@torenwacht/common/places';
import { joinKeys, splitTokens, type Token } from '../tokens';
import {
  ABBREVIATIONS_BY_WORD,
  PARTICLES,
  TITLES,
} from '../vocabulary/addressWords';
import { readGazetteerFile } from './gazetteerFile';
import { groupByKey } from './groupByKey';

/** The most tokens in a street name: "Burg. mr. J.G. van der Hoopstraat". */
export const MAX_STREET_TOKEN_COUNT = 8;

export interface Street extends Coordinates {
  name: string;
  placeName: string;
  municipality: string;
  /** The distance from the coordinates to the farthest address. */
  radiusMeters: number;
  key: string;
  abbreviatedKey: string;
}

type StreetColumn =
  'street' | 'place' | 'municipality' | 'lat' | 'lon' | 'radius_m';

/** Whether `key` is a title, an initial or a particle, which writers vary. */
export function isNamePrefix(key: string): boolean {
  return /^[a-z]$/.test(key) || TITLES.has(key) || PARTICLES.has(key);
}

/** Gives "Burg. v. Royenstr" and "Burgemeester van Royenstraat" one key. */
export function createAbbreviatedKey(tokens: Token[]): string {
  return tokens
    .filter(
      ({ key }, index) => index === tokens.length - 1 || !isNamePrefix(key),
    )
    .map(
      ({ key }) =>
        ABBREVIATIONS_BY_WORD.get(key) ??
        key.replace(/straat$/, 'str').replace(/laan$/, 'ln'),
    )
    .join('');
}

export const STREETS: Street[] = readGazetteerFile<StreetColumn>(
  'streets.csv',
).map(row => {
  const tokens = splitTokens(row.street);
  return {
    name: row.street,
    placeName: getPlaceName(row.place, row.municipality),
    municipality: row.municipality,
    lat: Number(row.lat),
    lon: Number(row.lon),
    radiusMeters: Number(row.radius_m),
    key: joinKeys(tokens),
    abbreviatedKey: createAbbreviatedKey(tokens),
  };
});

const streetsByPlace = groupByKey(STREETS, street => street.placeName);
const streetsByKey = groupByKey(STREETS, street => street.key);
const streetsByAbbreviatedKey = groupByKey(
  STREETS,
  street => street.abbreviatedKey,
);

export function listStreetsInPlace(placeName: string): Street[] {
  return streetsByPlace.get(placeName) ?? [];
}

export function listStreetsByKey(key: string): Street[] {
  return streetsByKey.get(key) ?? [];
}

export function listStreetsByAbbreviatedKey(abbreviatedKey: string): Street[] {
  return streetsByAbbreviatedKey.get(abbreviatedKey) ?? [];
}

/** Whether a street name of several words starts at `index`: "Binnen AE". */
export function startsStreetName(tokens: Token[], index: number): boolean {
  return [2, 3].some(
    count =>
      index + count <= tokens.length &&
      streetsByKey.has(joinKeys(tokens.slice(index, index + count))),
  );
}
