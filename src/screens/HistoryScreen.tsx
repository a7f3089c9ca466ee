import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/base/EmptyState';
import IconButton from '../components/base/IconButton';
import Screen from '../components/base/Screen';
import ScrollContent from '../components/base/ScrollContent';
import TitleBar from '../components/base/TitleBar';
import IncidentList from '../components/incident/IncidentList';
import ConnectionBanner from '../components/live/ConnectionBanner';
import { FAVORITE_ICONS } from '../data/icons';
import { useFavoriteLookup } from '../hooks/useFavoriteLookup';
import { useRemoveFavorite } from '../hooks/useRemoveFavorite';
import type { StackScreenProps } from '../navigation/types';

/** The cached incidents of one favourite place or station. */
export default function HistoryScreen({
  navigation,
  route,
}: StackScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const { type, name } = route.params;
  const findIncidents = useFavoriteLookup(type);
  const removeFavorite = useRemoveFavorite();
  const incidents = findIncidents(name);
  const title = t(`favorites.title.${type}`, { name });
  return (
    <Screen
      header={
        <TitleBar title={title} onBack={navigation.goBack}>
          <IconButton
            icon="trash-can-outline"
            label={t('detail.removeFavorite', { name: title })}
            onPress={() => {
              removeFavorite(type, name);
              navigation.goBack();
            }}
          />
        </TitleBar>
      }
    >
      <ConnectionBanner />
      {incidents.length > 0 ? (
        <IncidentList
          heading={t('history.count', { count: incidents.length })}
          incidents={incidents}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={FAVORITE_ICONS[type]}
            title={t('favorites.noIncidents')}
            body={t('history.emptyBody', { name: title })}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
