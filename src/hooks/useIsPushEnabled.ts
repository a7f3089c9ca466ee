import { useSettingsStore } from '../stores/settingsStore';
import { useSubscriptionStore } from '../stores/subscriptionStore';

/** Whether both the app's switch and the system's permission are on. */
export function useIsPushEnabled(): boolean {
  const notifyEnabled = useSettingsStore(state => state.notifyEnabled);
  const permission = useSubscriptionStore(state => state.permission);
  return notifyEnabled && permission === 'granted';
}
