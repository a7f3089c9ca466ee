import {
  getPlaceName,
  type Coordinates,
  type Place,
} from '@torenwacht/common/places';
import type { Token } from '../tokens';
import { readGazetteerFile } from './gazetteerFile';

const POSTCODE_PATTERN = /^\d{4}([a-z]{2})?$/;

const areasByDigits = new Map(
  readGazetteerFile<'postcode_area' | 'place' | 'municipality' | 'lat' | 'lon'>(
    'postcode_areas.csv',
  ).map(row => [
    row.postcode_area,
    {
      placeName: getPlaceName(row.place, row.municipality),
      lat: Number(row.lat),
      lon: Number(row.lon),
    },
  ]),
);

/** Four digits count as a postcode only when that area lies in `place`. */
export function findPostcodeArea(
  tokens: Token[],
  place: Place,
): Coordinates | undefined {
  return tokens
    .filter(({ key }) => POSTCODE_PATTERN.test(key))
    .map(({ key }) => areasByDigits.get(key.slice(0, 4)))
    .find(area => area?.placeName === place.name);
}

/** Whether `key` has the form of a postcode that the province lacks. */
export function isExternalPostcode(key: string): boolean {
  return POSTCODE_PATTERN.test(key) && !areasByDigits.has(key.slice(0, 4));
}
