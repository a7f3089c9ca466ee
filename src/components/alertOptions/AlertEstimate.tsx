import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertCounts } from '../../hooks/useAlertCounts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import AppText from '../base/AppText';

const SEGMENTS = [
  { decision: 'audible', color: 'accent' },
  { decision: 'silent', color: 'textSecondary' },
  { decision: 'none', color: 'controlTrack' },
] as const;

/** Shows what the current settings would have done with last week's messages. */
export default function AlertEstimate(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const counts = useAlertCounts();
  return (
    <View accessible aria-live="polite" style={styles.container}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={layout.compactFontScale}
      >
        {t('alertOptions.estimate')}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        {SEGMENTS.map(({ decision, color }) => (
          <View
            key={decision}
            style={{
              flexGrow: counts[decision],
              backgroundColor: colors[color],
            }}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {SEGMENTS.map(({ decision, color }) => (
          <View key={decision} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText
              variant="label"
              maxFontSizeMultiplier={layout.compactFontScale}
            >
              {counts[decision]} {t(`alertOptions.estimateLabels.${decision}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, padding: layout.screenPadding, paddingTop: 0 },
  bar: {
    flexDirection: 'row',
    height: 10,
    overflow: 'hidden',
    borderRadius: 2,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
