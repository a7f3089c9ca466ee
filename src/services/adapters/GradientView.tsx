import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../nativeViews';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/**
 * Draws the gradient as a background layer: as a container, LinearGradient
 * leaves its padding unpainted on iOS under the New Architecture.
 */
export default function GradientView({
  colors,
  style,
  children,
}: GradientViewProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <LinearGradient
        colors={[...colors]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
