import { SECOND_MS } from '@torenwacht/common/time';
import { useClockStore } from '../stores/clockStore';
import { useConnectionStore } from '../stores/connectionStore';
import { useSettingsStore } from '../stores/settingsStore';

export type ConnectionStatus = 'live' | 'connecting' | 'offline';

/** Live means that the last poll succeeded less than twice the interval ago. */
export function useConnectionStatus(): ConnectionStatus {
  const lastPollResult = useConnectionStore(state => state.lastPollResult);
  const succeededAt = useConnectionStore(state => state.lastPollSucceededAt);
  const maxAgeMs = useSettingsStore(state => 2 * state.refreshSec * SECOND_MS);
  const isRecent = useClockStore(
    ({ nowMs }) => succeededAt !== null && nowMs - succeededAt < maxAgeMs,
  );
  if (lastPollResult === 'failed') {
    return 'offline';
  }
  return lastPollResult === 'succeeded' && isRecent ? 'live' : 'connecting';
}
