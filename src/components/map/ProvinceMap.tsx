import { PLACES, type Coordinates } from '@torenwacht/common/places';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Polygon } from 'react-native-svg';
import provinceOutline from '../../data/provinceOutline.json';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { MAP_EXTENT, projectCoordinates } from '../../utils/provinceProjection';

interface ProvinceMapProps {
  size: number;
  fill?: ColorName;
  /** MapAnchor elements. */
  children?: ReactNode;
}

const TOWN_MIN_ADDRESS_COUNT = 9000;

function formatPoint(coordinates: Coordinates): string {
  const { x, y } = projectCoordinates(coordinates);
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/** Round caps turn these short segments into dots, all in one native view. */
function buildDotPath(points: Coordinates[]): string {
  return points.map(point => `M${formatPoint(point)}h0.01`).join('');
}

const OUTLINE_POINTS = provinceOutline.map(formatPoint).join(' ');
const VILLAGE_PATH = buildDotPath(PLACES);
const TOWN_PATH = buildDotPath(
  PLACES.filter(({ addressCount }) => addressCount >= TOWN_MIN_ADDRESS_COUNT),
);

/** A drawing of the province with a dot for each place; it needs no network. */
export default function ProvinceMap({
  size,
  fill = 'surface',
  children,
}: ProvinceMapProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${MAP_EXTENT} ${MAP_EXTENT}`}
      >
        <Polygon
          points={OUTLINE_POINTS}
          fill={colors[fill]}
          stroke={colors.controlTrack}
          strokeWidth={0.5}
          strokeLinejoin="round"
        />
        <Path
          d={VILLAGE_PATH}
          stroke={colors.marker}
          strokeWidth={1}
          strokeLinecap="round"
        />
        <Path
          d={TOWN_PATH}
          stroke={colors.marker}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
      {children}
    </View>
  );
}
