import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlarmAudibility } from '../../hooks/useAlarmAudibility';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../stores/settingsStore';
import { reportSettingsFailure } from '../../utils/reportSettingsFailure';
import Notice from './Notice';

/** Shown while the system may silence the selected tone. */
export default function AudibilityNotice(): ReactNode {
  const { t } = useTranslation();
  const { notificationSettings } = useServices();
  const tone = useSettingsStore(state => state.tone);
  const audibility = useAlarmAudibility();
  if (audibility === null || audibility === 'bypassesDoNotDisturb') {
    return null;
  }
  return (
    <Notice
      icon={audibility === 'muted' ? 'volume-off' : 'minus-circle-outline'}
      texts={t(`audibility.${audibility}`, { returnObjects: true })}
      onPress={() =>
        notificationSettings.openToneSettings(tone).catch(reportSettingsFailure)
      }
    />
  );
}
