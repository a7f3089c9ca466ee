import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import IconTile from '../base/IconTile';
import Panel from '../base/Panel';
import Section from '../base/Section';
import SwitchRow from '../base/SwitchRow';

export default function EventAlertSection(): ReactNode {
  const { t } = useTranslation();
  const hasFollowUpSound = useSettingsStore(
    state => state.followUpSoundEnabled,
  );
  const hasMajorOverride = useSettingsStore(
    state => state.majorIncidentOverrideEnabled,
  );
  return (
    <Section title={t('alertOptions.events')}>
      <Panel>
        <SwitchRow
          title={t('alertOptions.firstOnly')}
          description={t('alertOptions.firstOnlyNote')}
          leading={<IconTile icon="repeat-off" />}
          isOn={!hasFollowUpSound}
          onChange={isOn => updateSettings({ followUpSoundEnabled: !isOn })}
        />
        <SwitchRow
          title={t('alertOptions.major')}
          description={t('alertOptions.majorNote')}
          leading={<IconTile icon="alert-octagon-outline" tint="red" />}
          isOn={hasMajorOverride}
          onChange={isOn =>
            updateSettings({ majorIncidentOverrideEnabled: isOn })
          }
        />
      </Panel>
    </Section>
  );
}
