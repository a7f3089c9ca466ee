import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/base/Button';
import EmptyState from '../components/base/EmptyState';
import IconButton from '../components/base/IconButton';
import Screen from '../components/base/Screen';
import ScrollContent from '../components/base/ScrollContent';
import TitleBar from '../components/base/TitleBar';
import AddFavoriteSheet from '../components/favorites/AddFavoriteSheet';
import FavoriteList from '../components/favorites/FavoriteList';
import FavoritesOnlyPanel from '../components/favorites/FavoritesOnlyPanel';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useHasFavorites } from '../stores/favoriteStore';
import { useSettingsStore } from '../stores/settingsStore';

export default function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const hasFavorites = useHasFavorites();
  const favoritesOnly = useSettingsStore(state => state.favoritesOnly);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const addButton = useHasLargeText() ? (
    <IconButton icon="plus" label={t('favorites.add')} onPress={openSheet} />
  ) : (
    <Button
      size="small"
      icon="plus"
      label={t('favorites.add')}
      onPress={openSheet}
    />
  );
  return (
    <Screen
      header={
        <TitleBar title={t('tabs.Favorites')}>
          {hasFavorites && addButton}
        </TitleBar>
      }
    >
      {hasFavorites ? (
        <FavoriteList />
      ) : (
        <ScrollContent>
          {favoritesOnly && <FavoritesOnlyPanel />}
          <EmptyState
            icon="star-outline"
            title={t('favorites.emptyTitle')}
            body={t('favorites.emptyBody')}
            action={{
              label: t('favorites.addPlace'),
              icon: 'plus',
              onPress: openSheet,
            }}
          />
        </ScrollContent>
      )}
      {isSheetOpen && (
        <AddFavoriteSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
