import {
  createAlertContext,
  createAlertFilter,
  decideAlert,
  type AlertContext,
  type AlertDecision,
} from '@torenwacht/common/eligibility';
import { SERVICES, type Incident } from '@torenwacht/common/incident';
import type { AlertPreferences } from '@torenwacht/common/subscription';
import type { UnitIndex } from '@torenwacht/common/units';
import type { Favorites } from '../stores/favoriteStore';
import type { Settings } from '../stores/settingsStore';

export type AlertCounts = Record<AlertDecision, number>;

export function buildAlertPreferences(
  settings: Settings,
  { places, stations }: Favorites,
): AlertPreferences {
  const { favoritesOnly } = settings;
  return {
    services: SERVICES.filter(service => settings.serviceNotify[service]),
    places: favoritesOnly ? places.map(({ name }) => name) : null,
    stationNames: favoritesOnly ? stations.map(({ name }) => name) : [],
    priorityThreshold: settings.priorityThreshold,
    quietHours: settings.quietHours,
    excludedIncidentTypes: settings.excludedIncidentTypes,
    majorIncidentOverrideEnabled: settings.majorIncidentOverrideEnabled,
    followUpSoundEnabled: settings.followUpSoundEnabled,
  };
}

/** Rebuilds each incident's context at dispatch, from a list sorted newest first. */
export function listAlertContexts(
  incidents: Incident[],
  unitIndex: UnitIndex,
): AlertContext[] {
  const incidentsByEventId = new Map<string, Incident[]>();
  return [...incidents].reverse().map(incident => {
    const earlierIncidents = incidentsByEventId.get(incident.eventId) ?? [];
    incidentsByEventId.set(incident.eventId, [...earlierIncidents, incident]);
    return createAlertContext({
      incident,
      earlierIncidents,
      unitIndex,
      deliveryTimeMs: Date.parse(incident.dispatchedAt),
    });
  });
}

export function countAlerts(
  contexts: AlertContext[],
  preferences: AlertPreferences,
): AlertCounts {
  const filter = createAlertFilter(preferences);
  const counts: AlertCounts = { audible: 0, silent: 0, none: 0 };
  for (const context of contexts) {
    counts[decideAlert(filter, context)] += 1;
  }
  return counts;
}
