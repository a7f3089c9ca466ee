import type { Incident } from '@torenwacht/common/incident';
import { AppState } from 'react-native';
import { recordArrival } from '../stores/counterStore';
import type { Haptics } from './deviceCapabilities';

/** Sets the "Nieuw" badge, and gives one haptic for the batch's highest priority. */
export function announceArrivals(
  newIncidents: Incident[],
  haptics: Haptics,
): void {
  const [newestIncident] = newIncidents;
  if (!newestIncident) {
    return;
  }
  recordArrival(newestIncident.id);
  if (AppState.currentState !== 'background') {
    const isUrgent = newIncidents.some(
      ({ priority }) => priority === 1 || priority === 2,
    );
    haptics.triggerFeedback(isUrgent ? 'heavy' : 'light');
  }
}
