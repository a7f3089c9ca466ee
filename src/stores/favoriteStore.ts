import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import {
  favoriteSchema,
  type Favorite,
  type FavoriteType,
  type NewFavorite,
} from '../types/favorite';
import { createListSchema } from '../utils/createListSchema';
import { createPersistOptions } from './persistence';

/** Each list is ordered by `addedAt`, oldest first, and then by name. */
export type Favorites = Record<FavoriteType, Favorite[]>;

export const useFavoriteStore = create<Favorites>()(
  persist(
    (): Favorites => ({ places: [], stations: [] }),
    createPersistOptions<Favorites>('favorites', {
      places: createListSchema(favoriteSchema),
      stations: createListSchema(favoriteSchema),
    }),
  ),
);

export function useHasFavorites(): boolean {
  return useFavoriteStore(
    ({ places, stations }) => places.length + stations.length > 0,
  );
}

export function includesName(favorites: NewFavorite[], name: string): boolean {
  return favorites.some(favorite => favorite.name === name);
}

function compareFavorites(first: Favorite, second: Favorite): number {
  return (
    Date.parse(first.addedAt) - Date.parse(second.addedAt) ||
    (first.name < second.name ? -1 : 1)
  );
}

export function addFavorites(
  type: FavoriteType,
  favorites: NewFavorite[],
): void {
  const now = new Date().toISOString();
  useFavoriteStore.setState(state => {
    const additions = favorites
      .filter(({ name }) => !includesName(state[type], name))
      .map(({ name, municipality, addedAt = now }) => ({
        name,
        municipality,
        addedAt,
      }));
    return { [type]: [...state[type], ...additions].sort(compareFavorites) };
  });
}

export function removeFavorites(
  type: FavoriteType,
  favorites: NewFavorite[],
): void {
  useFavoriteStore.setState(state => ({
    [type]: state[type].filter(({ name }) => !includesName(favorites, name)),
  }));
}
