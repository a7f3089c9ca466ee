import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavoriteLookup } from '../../hooks/useFavoriteLookup';
import { useFavoriteStore } from '../../stores/favoriteStore';
import type { FavoriteType } from '../../types/favorite';
import Panel from '../base/Panel';
import Section from '../base/Section';
import FavoriteRow from './FavoriteRow';

interface FavoriteSectionProps {
  type: FavoriteType;
}

export default function FavoriteSection({
  type,
}: FavoriteSectionProps): ReactNode {
  const { t } = useTranslation();
  const favorites = useFavoriteStore(state => state[type]);
  const findIncidents = useFavoriteLookup(type);
  if (favorites.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(`favorites.${type}`)}
      footnote={type === 'stations' ? t('favorites.stationNote') : undefined}
    >
      <Panel>
        {favorites.map(({ name }) => (
          <FavoriteRow
            key={name}
            type={type}
            name={name}
            latestIncident={findIncidents(name)[0]}
          />
        ))}
      </Panel>
    </Section>
  );
}
