import type { Coordinates } from '@torenwacht/common/places';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_EXTENT, projectCoordinates } from '../../utils/provinceProjection';

interface MapAnchorProps {
  coordinates: Coordinates;
  children: ReactNode;
}

const BOX_SIZE = 200;

/** Centres `children` on a point of the ProvinceMap, if the point lies on it. */
export default function MapAnchor({
  coordinates,
  children,
}: MapAnchorProps): ReactNode {
  const { x, y } = projectCoordinates(coordinates);
  if (Math.min(x, y) < 0 || Math.max(x, y) > MAP_EXTENT) {
    return null;
  }
  return (
    <View style={[styles.box, { left: `${x}%`, top: `${y}%` }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: BOX_SIZE,
    height: BOX_SIZE,
    margin: -BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
