import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/useLoopProgress';

interface PulseDotProps {
  size: number;
  color: string;
  outlineColor?: string;
}

/** A dot whose halo grows beyond `size` and fades. */
export default function PulseDot({
  size,
  color,
  outlineColor = color,
}: PulseDotProps): ReactNode {
  const progress = useLoopProgress(1000, 'alternate');
  const haloStyle = useAnimatedStyle(() => ({
    opacity: 0.32 - 0.2 * progress.get(),
    transform: [{ scale: 1.5 + 0.8 * progress.get() }],
  }));
  return (
    <View style={{ width: size, height: size }}>
      <Animated.View
        style={[styles.halo, { backgroundColor: color }, haloStyle]}
      />
      <View
        style={[
          styles.dot,
          { backgroundColor: color, borderColor: outlineColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: 0, borderRadius: '50%' },
  dot: { flex: 1, borderWidth: 2, borderRadius: '50%' },
});
