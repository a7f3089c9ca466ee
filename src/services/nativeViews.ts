import type { Coordinates } from '@torenwacht/common/places';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A view filled from its top left to its bottom right corner. */
export interface GradientViewProps {
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A map that fills its parent, centred on one pin. */
export interface MapViewProps {
  center: Coordinates;
  zoomLevel: number;
  isDark: boolean;
  pinColor: string;
  pinOutlineColor: string;
  /** Called when the tiles are visible. A failure has no reliable event. */
  onLoad: () => void;
}
