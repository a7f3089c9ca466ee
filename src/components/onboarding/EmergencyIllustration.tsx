import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';

export default function EmergencyIllustration(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useLoopProgress(2200, 'alternate');
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-8 - 10 * progress.get()}deg` }],
  }));
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.backSquare, rotationStyle]} />
      <View style={styles.frontSquare}>
        <Icon name="phone" color={colors.accent} size={34} />
        <AppText variant="display" color="white" style={styles.number}>
          {t('app.emergencyNumber')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignSelf: 'center', width: 172, height: 172 },
  backSquare: {
    position: 'absolute',
    inset: 0,
    borderRadius: layout.radius,
    backgroundColor: colors.accent,
  },
  frontSquare: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout.radius,
    backgroundColor: colors.surfaceStrong,
  },
  number: { fontSize: 62, lineHeight: 72 },
}));
