import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { INCIDENT_TYPE_ICONS } from '../../data/icons';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { toggleItem } from '../../utils/toggleItem';
import IconTile from '../base/IconTile';
import Panel from '../base/Panel';
import Section from '../base/Section';
import SwitchRow from '../base/SwitchRow';

const EXCLUDABLE_TYPES = [
  'automaticAlarm',
  'lift',
  'animal',
  'bridgeWarning',
] as const;

/** A switch that is off excludes its type, as with the services. */
export default function ExcludedTypesSection(): ReactNode {
  const { t } = useTranslation();
  const excludedTypes = useSettingsStore(state => state.excludedIncidentTypes);
  return (
    <Section
      title={t('alertOptions.types')}
      footnote={t('alertOptions.typesNote')}
    >
      <Panel>
        {EXCLUDABLE_TYPES.map(type => (
          <SwitchRow
            key={type}
            title={t(`alertOptions.excludableTypes.${type}.title`)}
            description={t(`alertOptions.excludableTypes.${type}.description`)}
            leading={<IconTile icon={INCIDENT_TYPE_ICONS[type]} />}
            isOn={!excludedTypes.includes(type)}
            onChange={() =>
              updateSettings({
                excludedIncidentTypes: toggleItem(excludedTypes, type),
              })
            }
          />
        ))}
      </Panel>
    </Section>
  );
}
