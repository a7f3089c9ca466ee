import type { Coordinates } from '@torenwacht/common/places';

interface Point {
  x: number;
  y: number;
}

/** The side of the square view box that holds the province. */
export const MAP_EXTENT = 100;

const CENTER: Coordinates = { lat: 53.15, lon: 6.7 };
const UNITS_PER_DEGREE_LATITUDE = 146;
const UNITS_PER_DEGREE_LONGITUDE =
  UNITS_PER_DEGREE_LATITUDE * Math.cos((CENTER.lat * Math.PI) / 180);

/** Returns the position in the view box, which is also a percentage of it. */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  return {
    x: MAP_EXTENT / 2 + (lon - CENTER.lon) * UNITS_PER_DEGREE_LONGITUDE,
    y: MAP_EXTENT / 2 - (lat - CENTER.lat) * UNITS_PER_DEGREE_LATITUDE,
  };
}
