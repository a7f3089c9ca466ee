import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { shadows } from '../../theme/colors';
import { layout } from '../../theme/layout';
import Button from '../base/Button';

interface NewIncidentsPillProps {
  count: number;
  onPress: () => void;
}

export default function NewIncidentsPill({
  count,
  onPress,
}: NewIncidentsPillProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Animated.View
      entering={FadeInUp}
      aria-live="polite"
      style={styles.container}
    >
      <Button
        size="small"
        icon="arrow-up"
        label={t('live.newIncidents', { count })}
        onPress={onPress}
        style={styles.pill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 14, alignSelf: 'center' },
  pill: {
    paddingHorizontal: 22,
    borderRadius: layout.touchTarget / 2,
    boxShadow: shadows.floating,
  },
});
