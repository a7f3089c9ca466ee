import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

interface LogoProps {
  size: number;
}

const TOWER_PATH =
  'M48 10l4.5 16v7H56v19h4v15h4v29H32V67h4V52h4V33h3.5v-7zM48 38a3 3 0 0 0-3 3v7h6v-7a3 3 0 0 0-3-3zM48 74a5 5 0 0 0-5 5v17h10V79a5 5 0 0 0-5-5z';
const SIGNAL_PATH =
  'M32 23a20 20 0 0 0 0 22M64 23a20 20 0 0 1 0 22M22 16a32 32 0 0 0 0 36M74 16a32 32 0 0 1 0 36';

export default function Logo({ size }: LogoProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={11} fill={colors.accent} />
      <Path d={TOWER_PATH} fill={colors.onAccent} fillRule="evenodd" />
      <Path
        d={SIGNAL_PATH}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
