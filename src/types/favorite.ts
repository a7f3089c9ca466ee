import { timestampSchema } from '@torenwacht/common/time';
import * as v from 'valibot';

export const FAVORITE_TYPES = ['places', 'stations'] as const;

export const favoriteSchema = v.object({
  name: v.string(),
  municipality: v.string(),
  addedAt: timestampSchema,
});

export type FavoriteType = (typeof FAVORITE_TYPES)[number];
export type Favorite = v.InferOutput<typeof favoriteSchema>;
/** A favourite to add. `addedAt` is present when a removal is undone. */
export type NewFavorite = Omit<Favorite, 'addedAt'> & { addedAt?: string };
