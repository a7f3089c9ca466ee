import { findPlaces } from '@torenwacht/common/places';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { SERVICE_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import PulseDot from '../base/PulseDot';
import MapAnchor from '../map/MapAnchor';
import ProvinceMap from '../map/ProvinceMap';

interface RadarProps {
  size: number;
}

const RADIUS = 99;
const RING_RADII = [RADIUS / 3, (2 * RADIUS) / 3, RADIUS];
const MARKERS = [
  { placeName: 'Winsum', color: SERVICE_COLORS.ambulance.gradient[0] },
  { placeName: 'Appingedam', color: SERVICE_COLORS.fire.gradient[0] },
  { placeName: 'Winschoten', color: SERVICE_COLORS.police.gradient[0] },
];

/** Builds a sector that ends at twelve o'clock and spans `angleDegrees`. */
function buildSectorPath(angleDegrees: number): string {
  const angle = (angleDegrees * Math.PI) / 180;
  const startX = -RADIUS * Math.sin(angle);
  const startY = -RADIUS * Math.cos(angle);
  return `M0 0L${startX} ${startY}A${RADIUS} ${RADIUS} 0 0 1 0 ${-RADIUS}Z`;
}

/** SVG has no conic gradient; these translucent sectors overlap to form one. */
const SWEEP_PATHS = Array.from({ length: 32 }, (_, index) =>
  buildSectorPath(2.5 * (index + 1)),
);

export default function Radar({ size }: RadarProps): ReactNode {
  const { colors } = useTheme();
  const progress = useLoopProgress(1400, 'restart');
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${50 + 360 * progress.get()}deg` }],
  }));
  return (
    <View style={[styles.radar, { width: size, height: size }]}>
      <ProvinceMap size={size * 0.62} fill="surfaceMuted">
        {MARKERS.flatMap(({ placeName, color }) =>
          findPlaces(placeName).map(place => (
            <MapAnchor key={place.name} coordinates={place}>
              <PulseDot size={15} color={color} outlineColor={colors.white} />
            </MapAnchor>
          )),
        )}
      </ProvinceMap>
      <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          {RING_RADII.map(radius => (
            <Circle
              key={radius}
              r={radius}
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.3}
              strokeWidth={0.6}
            />
          ))}
          {SWEEP_PATHS.map(path => (
            <Path key={path} d={path} fill={colors.accent} fillOpacity={0.02} />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  radar: { alignItems: 'center', justifyContent: 'center' },
});
