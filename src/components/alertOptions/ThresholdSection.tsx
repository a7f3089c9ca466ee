import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import Section from '../base/Section';
import SegmentedControl from '../base/SegmentedControl';

const THRESHOLDS = [null, 2, 1] as const;

export default function ThresholdSection(): ReactNode {
  const { t } = useTranslation();
  const threshold = useSettingsStore(state => state.priorityThreshold);
  return (
    <Section
      title={t('alertOptions.threshold')}
      footnote={t('alertOptions.thresholdNote')}
    >
      <SegmentedControl
        values={THRESHOLDS}
        selectedValue={threshold}
        getLabel={value =>
          value === null
            ? t('alertOptions.thresholds.all')
            : t(`alertOptions.thresholds.prio${value}`)
        }
        onChange={priorityThreshold => updateSettings({ priorityThreshold })}
      />
    </Section>
  );
}
