import {
  PLACES,
  type Coordinates,
  type Place,
} from '@torenwacht/common/places';
import { createNameKey } from '../tokens';
import {
  GERMAN_PLACES,
  GERMANY,
  PLACE_ALIASES,
} from '../vocabulary/placeWords';
import { readGazetteerFile } from './gazetteerFile';
import { groupByKey } from './groupByKey';

interface ExternalPlace {
  name: string;
  municipality: string | null;
  province: string;
  coordinates: Coordinates | null;
}

/** All places of one name, inside the province and outside it. */
export interface Namesakes {
  localPlaces: Place[];
  externalPlaces: ExternalPlace[];
}

const EXTERNAL_PLACES: ExternalPlace[] = [
  ...readGazetteerFile<'place' | 'municipality' | 'province' | 'lat' | 'lon'>(
    'external_places.csv',
  ).map(({ place, municipality, province, lat, lon }) => ({
    name: place,
    municipality,
    province,
    coordinates: { lat: Number(lat), lon: Number(lon) },
  })),
  ...GERMAN_PLACES.map(name => ({
    name,
    municipality: null,
    province: GERMANY,
    coordinates: null,
  })),
];

const localPlacesByKey = groupByKey(PLACES, place =>
  createNameKey(place.baseName),
);
for (const [name, aliases] of Object.entries(PLACE_ALIASES)) {
  for (const alias of aliases) {
    localPlacesByKey.set(
      createNameKey(alias),
      PLACES.filter(place => place.name === name),
    );
  }
}
const externalPlacesByKey = groupByKey(EXTERNAL_PLACES, place =>
  createNameKey(place.name),
);

export const LOCAL_PLACE_KEYS = [...localPlacesByKey.keys()];
export const PLACE_KEYS = [
  ...new Set([...LOCAL_PLACE_KEYS, ...externalPlacesByKey.keys()]),
];
export const MUNICIPALITY_NAMES = new Set(
  [...PLACES, ...EXTERNAL_PLACES].flatMap(place => place.municipality ?? []),
);

export function getNamesakes(key: string): Namesakes {
  return {
    localPlaces: localPlacesByKey.get(key) ?? [],
    externalPlaces: externalPlacesByKey.get(key) ?? [],
  };
}
