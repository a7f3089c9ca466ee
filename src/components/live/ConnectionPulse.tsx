import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import AppText from '../base/AppText';
import PulseDot from '../base/PulseDot';

const DOT_SIZE = 8;

export default function ConnectionPulse(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const status = useConnectionStatus();
  const tint = status === 'live' ? tints.green : tints.neutral;
  const label = t(`live.status.${status}`);
  return (
    <View
      accessible
      role="status"
      aria-label={t('live.statusLabel', { status: label })}
      style={[styles.container, { backgroundColor: tint.background }]}
    >
      {status === 'live' ? (
        <PulseDot size={DOT_SIZE} color={colors.live} />
      ) : (
        <View style={styles.inactiveDot} />
      )}
      <AppText
        variant="badge"
        maxFontSizeMultiplier={layout.compactFontScale}
        style={{ color: tint.text }}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: layout.radius,
  },
  inactiveDot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: '50%',
    backgroundColor: colors.marker,
  },
}));
