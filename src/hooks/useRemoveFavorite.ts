import { useTranslation } from 'react-i18next';
import {
  addFavorites,
  removeFavorites,
  useFavoriteStore,
} from '../stores/favoriteStore';
import { displayToast } from '../stores/toastStore';
import type { FavoriteType } from '../types/favorite';
import { useServices } from './useServices';

/** Returns a function that removes a favourite and offers to undo that. */
export function useRemoveFavorite(): (
  type: FavoriteType,
  name: string,
) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();

  return (type, name) => {
    const favorites = useFavoriteStore.getState()[type];
    const removedFavorites = favorites.filter(
      favorite => favorite.name === name,
    );
    haptics.triggerFeedback('selection');
    removeFavorites(type, removedFavorites);
    displayToast({
      type: 'success',
      message: t('favorites.removed', {
        name: t(`favorites.title.${type}`, { name }),
      }),
      action: {
        label: t('favorites.undo'),
        onPress: () => addFavorites(type, removedFavorites),
      },
    });
  };
}
