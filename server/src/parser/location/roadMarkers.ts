import type { Coordinates } from '@torenwacht/common/places';
import { readGazetteerFile } from './gazetteerFile';
import { groupByKey } from './groupByKey';
import { getDistanceMeters, interpolateCoordinates } from './geometry';

/** Markers are 0.5 km apart; across a longer gap the road may bend away. */
const MAX_INTERPOLATION_GAP_KM = 1.6;
const MAX_MARKER_OFFSET_KM = 0.3;

interface RoadMarker extends Coordinates {
  road: string;
  km: number;
}

/** The A7 and the N7 are one road, with one series of markers. */
function getRoadKey(road: string): string {
  return road.replace(/^[an]/i, '');
}

const markersByRoad = groupByKey<RoadMarker>(
  readGazetteerFile<keyof RoadMarker>('road_points.csv')
    .map(({ road, km, lat, lon }) => ({
      road,
      km: Number(km),
      lat: Number(lat),
      lon: Number(lon),
    }))
    .sort((first, second) => first.km - second.km),
  marker => getRoadKey(marker.road),
);

export function isKnownRoad(road: string): boolean {
  return markersByRoad.has(getRoadKey(road));
}

/** False across a gap in the data or a jump in the road's numbering. */
function areNeighbours(before: RoadMarker, after: RoadMarker): boolean {
  const gapKm = after.km - before.km;
  return (
    gapKm <= MAX_INTERPOLATION_GAP_KM &&
    getDistanceMeters(before, after) / 1000 <= gapKm + MAX_MARKER_OFFSET_KM
  );
}

export function locateRoadPosition(
  road: string,
  km: number,
): Coordinates | null {
  const markers = markersByRoad.get(getRoadKey(road)) ?? [];
  const before = markers.findLast(marker => marker.km <= km);
  const after = markers.find(marker => marker.km > km);
  if (before && after && areNeighbours(before, after)) {
    return interpolateCoordinates(
      before,
      after,
      (km - before.km) / (after.km - before.km),
    );
  }
  return (
    [before, after].find(
      marker => marker && Math.abs(marker.km - km) <= MAX_MARKER_OFFSET_KM,
    ) ?? null
  );
}
