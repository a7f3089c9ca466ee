import {
  includesService,
  type Incident,
  type Service,
} from '@torenwacht/common/incident';
import { getPlaceKeys } from '@torenwacht/common/places';
import { buildSearchText, containsAllTerms } from '@torenwacht/common/search';
import { normalizeText } from '@torenwacht/common/text';
import { getStationKeys, type UnitIndex } from '@torenwacht/common/units';
import type { FavoriteType } from '../types/favorite';
import { memoizeByObject } from './memoizeByObject';

const getSearchText = memoizeByObject(buildSearchText);

export function filterByTerms(
  incidents: Incident[],
  terms: string[],
): Incident[] {
  return incidents.filter(incident =>
    containsAllTerms(getSearchText(incident), terms),
  );
}

export function filterByServices(
  incidents: Incident[],
  services: Service[],
): Incident[] {
  return incidents.filter(({ service }) => includesService(services, service));
}

/** Returns a function that gives the incidents of one favourite by its name. */
export function createFavoriteLookup(
  incidents: Incident[],
  type: FavoriteType,
  unitIndex: UnitIndex,
): (name: string) => Incident[] {
  const incidentsByKey = new Map<string, Incident[]>();
  for (const incident of incidents) {
    const keys =
      type === 'places'
        ? getPlaceKeys(incident)
        : getStationKeys(incident, unitIndex);
    for (const key of keys) {
      const matches = incidentsByKey.get(key) ?? [];
      matches.push(incident);
      incidentsByKey.set(key, matches);
    }
  }
  return name => incidentsByKey.get(normalizeText(name)) ?? [];
}

/** Whether one of `terms` is missing from the texts that a card shows. */
export function hasMatchOnlyInRawText(
  { readableText, place, street, siteName }: Incident,
  terms: string[],
): boolean {
  const cardText = [readableText, place, street ?? siteName].join(' ');
  return !containsAllTerms(normalizeText(cardText), terms);
}
