import { SERVICES } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../data/icons';
import { useIsPushEnabled } from '../../hooks/useIsPushEnabled';
import { useServices } from '../../hooks/useServices';
import { updateSettings, useSettingsStore } from '../../stores/settingsStore';
import { useSubscriptionStore } from '../../stores/subscriptionStore';
import { SERVICE_COLORS } from '../../theme/colors';
import IconTile from '../base/IconTile';
import Panel from '../base/Panel';
import Section from '../base/Section';
import SwitchRow from '../base/SwitchRow';
import FavoritesOnlySwitch from '../favorites/FavoritesOnlySwitch';
import AlertOptionsLink from './AlertOptionsLink';
import PermissionNotice from './PermissionNotice';

export default function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const { subscriptionSync } = useServices();
  const notifyEnabled = useSettingsStore(state => state.notifyEnabled);
  const serviceNotify = useSettingsStore(state => state.serviceNotify);
  const permission = useSubscriptionStore(state => state.permission);
  const isPushEnabled = useIsPushEnabled();

  function setNotifyEnabled(isOn: boolean): void {
    updateSettings({ notifyEnabled: isOn });
    if (isOn && permission === 'undetermined') {
      subscriptionSync.requestPermission();
    }
  }

  return (
    <Section title={t('settings.notifications')}>
      <PermissionNotice />
      <Panel>
        <SwitchRow
          title={t('settings.notifications')}
          description={t(
            isPushEnabled
              ? 'settings.notificationsOn'
              : 'settings.notificationsOff',
          )}
          leading={<IconTile icon="bell-outline" />}
          isOn={notifyEnabled}
          onChange={setNotifyEnabled}
        />
        {SERVICES.map(service => (
          <SwitchRow
            key={service}
            title={t(`services.${service}`)}
            leading={
              <IconTile
                icon={SERVICE_ICONS[service]}
                tint={SERVICE_COLORS[service].tint}
              />
            }
            isOn={serviceNotify[service]}
            onChange={isOn =>
              updateSettings({
                serviceNotify: { ...serviceNotify, [service]: isOn },
              })
            }
          />
        ))}
        <FavoritesOnlySwitch leading={<IconTile icon="star-outline" />} />
        <AlertOptionsLink />
      </Panel>
    </Section>
  );
}
