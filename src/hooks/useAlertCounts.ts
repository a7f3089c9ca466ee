import { useMemo } from 'react';
import { useFavoriteStore } from '../stores/favoriteStore';
import { useCachedIncidents } from '../stores/incidentStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useUnitIndex } from '../stores/unitStore';
import {
  buildAlertPreferences,
  countAlerts,
  listAlertContexts,
  type AlertCounts,
} from '../utils/alertPreferences';

/** Counts the pushes that the current settings give for the cached week. */
export function useAlertCounts(): AlertCounts {
  const incidents = useCachedIncidents();
  const unitIndex = useUnitIndex();
  const contexts = useMemo(
    () => listAlertContexts(incidents, unitIndex),
    [incidents, unitIndex],
  );
  const preferences = buildAlertPreferences(
    useSettingsStore(),
    useFavoriteStore(),
  );
  return countAlerts(contexts, preferences);
}
