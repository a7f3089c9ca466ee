import {
  MUNICIPALITIES,
  PLACES,
  listMunicipalityPlaces,
} from '@torenwacht/common/places';
import { containsAllTerms } from '@torenwacht/common/search';
import { normalizeText } from '@torenwacht/common/text';
import { FIRE_STATIONS } from '@torenwacht/common/unitTable';
import i18n from '../i18n/i18n';
import type { FavoriteType, NewFavorite } from '../types/favorite';

export const OPTION_CATEGORIES = ['place', 'municipality', 'station'] as const;

export type OptionCategory = (typeof OPTION_CATEGORIES)[number];

/** One row of the add sheet, with the favourites that it adds. */
export interface FavoriteOption {
  name: string;
  description: string;
  type: FavoriteType;
  favorites: NewFavorite[];
}

function createSingleOption(
  type: FavoriteType,
  { name, municipality }: NewFavorite,
): FavoriteOption {
  return {
    name,
    description: i18n.t('incident.municipality', { municipality }),
    type,
    favorites: [{ name, municipality }],
  };
}

function createMunicipalityOption(name: string): FavoriteOption {
  const favorites = listMunicipalityPlaces(name);
  const description = i18n.t('addSheet.allPlaces', { count: favorites.length });
  return { name, description, type: 'places', favorites };
}

export function listFavoriteOptions(
  category: OptionCategory,
): FavoriteOption[] {
  switch (category) {
    case 'place':
      return PLACES.map(place => createSingleOption('places', place));
    case 'station':
      return FIRE_STATIONS.map(station =>
        createSingleOption('stations', station),
      );
    case 'municipality':
      return MUNICIPALITIES.map(({ name }) => createMunicipalityOption(name));
  }
}

/** Returns the options that match `terms`; names that start with them come first. */
export function filterFavoriteOptions(
  options: FavoriteOption[],
  terms: string[],
): FavoriteOption[] {
  const prefixMatches: FavoriteOption[] = [];
  const otherMatches: FavoriteOption[] = [];
  for (const option of options) {
    const key = normalizeText(option.name);
    if (key.startsWith(terms.join(' '))) {
      prefixMatches.push(option);
    } else if (containsAllTerms(key, terms)) {
      otherMatches.push(option);
    }
  }
  return [...prefixMatches, ...otherMatches];
}
