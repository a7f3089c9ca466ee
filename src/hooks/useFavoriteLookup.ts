import type { Incident } from '@torenwacht/common/incident';
import { useMemo } from 'react';
import { useCachedIncidents } from '../stores/incidentStore';
import { useUnitIndex } from '../stores/unitStore';
import type { FavoriteType } from '../types/favorite';
import { createFavoriteLookup } from '../utils/filterIncidents';

/** Returns a function that gives a favourite's cached incidents, newest first. */
export function useFavoriteLookup(
  type: FavoriteType,
): (name: string) => Incident[] {
  const incidents = useCachedIncidents();
  const unitIndex = useUnitIndex();
  return useMemo(
    () => createFavoriteLookup(incidents, type, unitIndex),
    [incidents, type, unitIndex],
  );
}
