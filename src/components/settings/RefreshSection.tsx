import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  REFRESH_INTERVALS_SEC,
  updateSettings,
  useSettingsStore,
} from '../../stores/settingsStore';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import AppText from '../base/AppText';
import Panel from '../base/Panel';
import Section from '../base/Section';

function selectInterval(stepIndex: number): void {
  const refreshSec = REFRESH_INTERVALS_SEC[Math.round(stepIndex)];
  if (refreshSec !== undefined) {
    updateSettings({ refreshSec });
  }
}

export default function RefreshSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshSec = useSettingsStore(state => state.refreshSec);
  const valueLabel =
    refreshSec < 60
      ? t('settings.refreshSeconds', { count: refreshSec })
      : t('settings.refreshMinutes', { count: refreshSec / 60 });
  return (
    <Section title={t('settings.refresh')} footnote={t('settings.refreshNote')}>
      <Panel>
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText variant="rowTitle">{t('settings.refreshLabel')}</AppText>
            <AppText variant="rowTitle" color="accentText">
              {valueLabel}
            </AppText>
          </View>
          <Slider
            accessibilityLabel={t('settings.refreshLabel')}
            accessibilityValue={{ text: valueLabel }}
            minimumValue={0}
            maximumValue={REFRESH_INTERVALS_SEC.length - 1}
            step={1}
            tapToSeek
            value={REFRESH_INTERVALS_SEC.indexOf(refreshSec)}
            onValueChange={selectInterval}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.controlTrack}
            thumbTintColor={colors.accent}
            thumbSize={24}
            style={styles.slider}
          />
          <View aria-hidden style={styles.steps}>
            {REFRESH_INTERVALS_SEC.map(intervalSec => (
              <AppText
                key={intervalSec}
                variant={
                  intervalSec === refreshSec ? 'captionStrong' : 'caption'
                }
                color={
                  intervalSec === refreshSec ? 'textPrimary' : 'textSecondary'
                }
                allowFontScaling={false}
              >
                {intervalSec < 60
                  ? t('time.seconds', { count: intervalSec })
                  : t('time.minutes', { count: intervalSec / 60 })}
              </AppText>
            ))}
          </View>
        </View>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { padding: layout.cardPadding },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  slider: { height: layout.touchTarget },
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
});
