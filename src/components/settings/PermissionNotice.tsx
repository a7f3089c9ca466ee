import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../stores/settingsStore';
import { useSubscriptionStore } from '../../stores/subscriptionStore';
import { reportSettingsFailure } from '../../utils/reportSettingsFailure';
import Notice from './Notice';

/** Shown while the user wants pushes that the system does not allow. */
export default function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { notificationSettings, subscriptionSync } = useServices();
  const notifyEnabled = useSettingsStore(state => state.notifyEnabled);
  const permission = useSubscriptionStore(state => state.permission);
  if (!notifyEnabled || permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="bell-off-outline"
      texts={t(`permission.${permission}`, { returnObjects: true })}
      onPress={() =>
        permission === 'denied'
          ? notificationSettings.openAppSettings().catch(reportSettingsFailure)
          : subscriptionSync.requestPermission()
      }
    />
  );
}
