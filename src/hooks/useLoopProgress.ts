import { useEffect } from 'react';
import {
  Easing,
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * Returns a value that runs from 0 to 1 on the UI thread, repeatedly. With
 * reduced motion, Reanimated holds it still.
 */
export function useLoopProgress(
  durationMs: number,
  mode: 'restart' | 'alternate',
): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    const isAlternating = mode === 'alternate';
    const easing = isAlternating ? Easing.inOut(Easing.sin) : Easing.linear;
    progress.set(
      withRepeat(
        withTiming(1, { duration: durationMs, easing }),
        -1,
        isAlternating,
      ),
    );
    return () => cancelAnimation(progress);
  }, [progress, durationMs, mode]);

  return progress;
}
