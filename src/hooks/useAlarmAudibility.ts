import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AlarmAudibility } from '../services/notificationSettings';
import { useSettingsStore } from '../stores/settingsStore';
import { useIsPushEnabled } from './useIsPushEnabled';
import { useServices } from './useServices';

/**
 * Returns what the system does with the selected tone, and reads it again on
 * return from the system settings. Null while unknown or while push is off.
 */
export function useAlarmAudibility(): AlarmAudibility | null {
  const { notificationSettings } = useServices();
  const tone = useSettingsStore(state => state.tone);
  const isPushEnabled = useIsPushEnabled();
  const [audibility, setAudibility] = useState<AlarmAudibility | null>(null);

  useEffect(() => {
    if (!isPushEnabled) {
      return;
    }
    let isCurrent = true;
    const readAudibility = async (): Promise<void> => {
      const result = await notificationSettings
        .getAlarmAudibility(tone)
        .catch(() => null);
      if (isCurrent) {
        setAudibility(result);
      }
    };
    readAudibility();
    const subscription = AppState.addEventListener('change', readAudibility);
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [notificationSettings, tone, isPushEnabled]);

  return isPushEnabled ? audibility : null;
}
