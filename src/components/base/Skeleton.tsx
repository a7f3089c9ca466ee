import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/useLoopProgress';

interface SkeletonProps {
  label: string;
  children: ReactNode;
}

/** Fills the screen with pulsing placeholder shapes. */
export default function Skeleton({
  label,
  children,
}: SkeletonProps): ReactNode {
  const progress = useLoopProgress(900, 'alternate');
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.45 * progress.get(),
  }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
