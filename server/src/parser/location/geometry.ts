import type { Coordinates } from '@torenwacht/common/places';

const METERS_PER_LATITUDE_DEGREE = 111_300;
/** At 53.2 degrees north; within 1% across the province. */
const METERS_PER_LONGITUDE_DEGREE = 66_800;
const COORDINATE_DECIMALS = 5;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return Math.hypot(
    (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE,
    (to.lon - from.lon) * METERS_PER_LONGITUDE_DEGREE,
  );
}

/** `fraction` is 0 at `from` and 1 at `to`. */
export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  const interpolateAxis = (axis: keyof Coordinates): number =>
    Number(
      (from[axis] + (to[axis] - from[axis]) * fraction).toFixed(
        COORDINATE_DECIMALS,
      ),
    );
  return { lat: interpolateAxis('lat'), lon: interpolateAxis('lon') };
}
