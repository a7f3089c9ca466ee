import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveFavorite } from '../../hooks/useRemoveFavorite';
import { useServices } from '../../hooks/useServices';
import {
  addFavorites,
  includesName,
  useFavoriteStore,
} from '../../stores/favoriteStore';
import { displayToast } from '../../stores/toastStore';
import type { NewFavorite } from '../../types/favorite';
import IconButton from '../base/IconButton';

interface FavoriteStarProps {
  place: NewFavorite;
}

export default function FavoriteStar({ place }: FavoriteStarProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const removeFavorite = useRemoveFavorite();
  const { name } = place;
  const isFavorite = useFavoriteStore(state =>
    includesName(state.places, name),
  );

  function addPlace(): void {
    haptics.triggerFeedback('selection');
    addFavorites('places', [place]);
    displayToast({ type: 'success', message: t('favorites.added', { name }) });
  }

  return isFavorite ? (
    <IconButton
      icon="star"
      color="accent"
      label={t('detail.removeFavorite', { name })}
      onPress={() => removeFavorite('places', name)}
    />
  ) : (
    <IconButton
      icon="star-outline"
      label={t('detail.addFavorite', { name })}
      onPress={addPlace}
    />
  );
}
