import { useConnectionStore } from '../stores/connectionStore';
import {
  useSubscriptionStore,
  type RegistrationStatus,
} from '../stores/subscriptionStore';
import { useServices } from './useServices';

/** A registration counts as active only while the server can reach this platform. */
export function usePushStatus(): RegistrationStatus | 'providerDown' {
  const { platform } = useServices().pushGateway;
  const status = useSubscriptionStore(state => state.registrationStatus);
  const health = useConnectionStore(state => state.health);
  if (status !== 'active' || health === null) {
    return status;
  }
  if (!health.pushPlatforms.includes(platform)) {
    return 'unavailable';
  }
  return health.failingPushPlatforms.includes(platform)
    ? 'providerDown'
    : 'active';
}
