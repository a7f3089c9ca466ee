import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EXAMPLE_INCIDENTS } from '../../data/onboardingExamples';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { layout } from '../../theme/layout';
import IncidentSummary from '../incident/IncidentSummary';

export default function LiveIllustration(): ReactNode {
  const progress = useLoopProgress(2400, 'alternate');
  const floatStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -12 * progress.get() },
      { rotate: `${-3 + 2 * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.cards, floatStyle]}>
      {EXAMPLE_INCIDENTS.map(incident => (
        <IncidentSummary key={incident.id} incident={incident} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: layout.cardGap },
});
