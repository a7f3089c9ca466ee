import type { QuietHours } from '@torenwacht/common/subscription';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { shiftQuietHours } from '../../utils/shiftQuietHours';
import IconTile from '../base/IconTile';
import Panel from '../base/Panel';
import Section from '../base/Section';
import SwitchRow from '../base/SwitchRow';
import TimeStepper from './TimeStepper';

const INITIAL_QUIET_HOURS: QuietHours = { start: '23:00', end: '07:00' };
const BOUNDS = ['start', 'end'] as const;

export default function QuietHoursSection(): ReactNode {
  const { t } = useTranslation();
  const quietHours = useSettingsStore(state => state.quietHours);
  return (
    <Section title={t('alertOptions.quietHours')}>
      <Panel>
        <SwitchRow
          title={t('alertOptions.quietHoursSwitch')}
          description={t('alertOptions.quietHoursNote')}
          leading={<IconTile icon="weather-night" />}
          isOn={quietHours !== null}
          onChange={isOn =>
            updateSettings({ quietHours: isOn ? INITIAL_QUIET_HOURS : null })
          }
        />
        {quietHours &&
          BOUNDS.map(bound => (
            <TimeStepper
              key={bound}
              label={t(`alertOptions.${bound}`)}
              clockTime={quietHours[bound]}
              onStep={direction =>
                updateSettings({
                  quietHours: shiftQuietHours(quietHours, bound, direction),
                })
              }
            />
          ))}
      </Panel>
    </Section>
  );
}
