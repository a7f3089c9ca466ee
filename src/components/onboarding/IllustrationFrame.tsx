import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { FixedFontSizeContext } from '../base/AppText';

interface IllustrationFrameProps {
  children: ReactNode;
}

/** The side of the square on which every illustration is laid out. */
const CANVAS_SIZE = 340;

/** Scales an illustration to the space that the page leaves, on an amber glow. */
export default function IllustrationFrame({
  children,
}: IllustrationFrameProps): ReactNode {
  const { colors } = useTheme();
  const [size, setSize] = useState(CANVAS_SIZE);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height))
      }
    >
      <View
        style={[styles.canvas, { transform: [{ scale: size / CANVAS_SIZE }] }]}
      >
        <Svg
          width={CANVAS_SIZE}
          height={CANVAS_SIZE}
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx="50%" cy="50%" r="50%" fill="url(#glow)" />
        </Svg>
        <FixedFontSizeContext value>{children}</FixedFontSizeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  canvas: {
    position: 'absolute',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    justifyContent: 'center',
  },
});
