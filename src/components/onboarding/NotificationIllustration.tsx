import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { EXAMPLE_INCIDENTS } from '../../data/onboardingExamples';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { shadows } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/useTheme';
import { formatAddress } from '../../utils/describeIncident';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import Logo from '../base/Logo';

const SWING_PROGRESS = [0, 0.08, 0.18, 0.28, 0.38, 0.48, 1];
const SWING_DEGREES = [0, 16, -14, 10, -6, 0, 0];

export default function NotificationIllustration(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useLoopProgress(2000, 'restart');
  const swingStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: `${interpolate(progress.get(), SWING_PROGRESS, SWING_DEGREES)}deg`,
      },
    ],
  }));
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.bell, swingStyle]}>
        <Icon name="bell-ring" color={colors.accent} size={92} />
      </Animated.View>
      {EXAMPLE_INCIDENTS.map((incident, index) => (
        <View
          key={incident.id}
          style={[styles.notification, index > 0 && styles.olderNotification]}
        >
          <Logo size={40} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">
              {t('incident.priority', { priority: incident.priority })} ·{' '}
              {incident.readableText}
            </AppText>
            <AppText variant="body" color="textBody">
              {formatAddress(incident)}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {t('time.now')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  container: { gap: 12 },
  bell: { alignSelf: 'center' },
  notification: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderRadius: 16,
    backgroundColor: isDark ? colors.surfaceMuted : colors.surface,
    boxShadow: shadows.floating,
  },
  olderNotification: { opacity: 0.75, transform: [{ scale: 0.92 }] },
  texts: { flex: 1 },
}));
