import municipalities from './data/municipalities.json';
import registerRows from './data/places.json';
import type { Incident } from './incident';
import { normalizeText } from './text';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Municipality extends Coordinates {
  name: string;
}

export interface Place extends Coordinates {
  /** The unique name that users see: "Haren", "Niekerk (Westerkwartier)". */
  name: string;
  /** The name without a qualifier: "Niekerk". */
  baseName: string;
  municipality: string;
  /** The distance from the coordinates that holds 90% of the addresses. */
  radiusMeters: number;
  addressCount: number;
}

/** Each names two different villages. Other repeated names are one village. */
const AMBIGUOUS_BASE_NAMES = ['Niekerk', 'Oostwold'];

function removeProvinceSuffix(registerName: string): string {
  return registerName.replace(/ gn$/i, '');
}

/** Converts the address register's spelling to the name that users see. */
export function getPlaceName(
  registerName: string,
  municipality: string,
): string {
  const baseName = removeProvinceSuffix(registerName);
  return AMBIGUOUS_BASE_NAMES.includes(baseName)
    ? `${baseName} (${municipality})`
    : baseName;
}

/** A village in two municipalities is listed once, by its larger part. */
function listPlaces(): Place[] {
  const placesByName = new Map<string, Place>();
  for (const { registerName, ...row } of registerRows) {
    const name = getPlaceName(registerName, row.municipality);
    if (row.addressCount > (placesByName.get(name)?.addressCount ?? 0)) {
      const baseName = removeProvinceSuffix(registerName);
      placesByName.set(name, { ...row, name, baseName });
    }
  }
  return [...placesByName.values()].sort(
    (first, second) => second.addressCount - first.addressCount,
  );
}

/** Largest first. */
export const PLACES: Place[] = listPlaces();
export const MUNICIPALITIES: Municipality[] = municipalities;

function indexPlaces(): Map<string, Place[]> {
  const index = new Map<string, Place[]>();
  for (const place of PLACES) {
    for (const name of new Set([place.name, place.baseName])) {
      index.set(name, [...(index.get(name) ?? []), place]);
    }
  }
  return index;
}

const placeIndex = indexPlaces();

/** Returns the place called `placeName`, or both for a bare "Niekerk". */
export function findPlaces(placeName: string): Place[] {
  return placeIndex.get(placeName) ?? [];
}

/** Includes the places that lie only partly in `municipality`. */
export function listMunicipalityPlaces(municipality: string): Place[] {
  return registerRows
    .filter(row => row.municipality === municipality)
    .flatMap(row => findPlaces(getPlaceName(row.registerName, municipality)));
}

/**
 * Returns the normalized favourite names that `incident` matches. A bare
 * "Niekerk" matches both villages; a place outside the province matches none.
 */
export function getPlaceKeys({
  place,
  isOutsideProvince,
}: Pick<Incident, 'place' | 'isOutsideProvince'>): string[] {
  if (place === null || isOutsideProvince) {
    return [];
  }
  const aliases = findPlaces(place).flatMap(({ name, baseName }) => [
    name,
    baseName,
  ]);
  return [...new Set([place, ...aliases])].map(normalizeText);
}
