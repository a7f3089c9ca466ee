import type { Incident } from '@torenwacht/common/incident';
import type { UnitIndex } from '@torenwacht/common/units';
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
import { memoizeByObject } from '../utils/memoizeByObject';

/** Outside the hook, so that all mounted screens share one computation. */
const getContextBuilder = memoizeByObject((unitIndex: UnitIndex) =>
  memoizeByObject((incidents: Incident[]) =>
    listAlertContexts(incidents, unitIndex),
  ),
);

/** Counts the pushes that the current settings give for the cached week. */
export function useAlertCounts(): AlertCounts {
  const buildContexts = getContextBuilder(useUnitIndex());
  const contexts = buildContexts(useCachedIncidents());
  const preferences = buildAlertPreferences(
    useSettingsStore(),
    useFavoriteStore(),
  );
  return countAlerts(contexts, preferences);
}
