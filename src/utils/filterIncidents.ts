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
  const entries = incidents.map(incident => ({
    incident,
    keys:
      type === 'places'
        ? getPlaceKeys(incident)
        : getStationKeys(incident, unitIndex),
  }));
  return name => {
    const key = normalizeText(name);
    return entries
      .filter(({ keys }) => keys.includes(key))
      .map(({ incident }) => incident);
  };
}

/** Whether one of `terms` is missing from the texts that a card shows. */
export function hasMatchOnlyInRawText(
  { readableText, place, street, siteName }: Incident,
  terms: string[],
): boolean {
  const cardText = [readableText, place, street ?? siteName].join(' ');
  return !containsAllTerms(normalizeText(cardText), terms);
}
