import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useFavoriteLookup } from '../../hooks/useFavoriteLookup';
import { useFavoriteStore } from '../../stores/favoriteStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { FAVORITE_TYPES } from '../../types/favorite';
import AppText from '../base/AppText';
import SectionHeading from '../base/SectionHeading';
import FavoriteRow from './FavoriteRow';
import FavoritesOnlyPanel from './FavoritesOnlyPanel';

/** Virtualized, because one municipality adds up to 45 places. */
export default function FavoriteList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const favorites = useFavoriteStore();
  const incidentLookups = {
    places: useFavoriteLookup('places'),
    stations: useFavoriteLookup('stations'),
  };
  const sections = FAVORITE_TYPES.filter(
    type => favorites[type].length > 0,
  ).map(type => ({ key: type, data: favorites[type] }));
  return (
    <SectionList
      sections={sections}
      keyExtractor={favorite => favorite.name}
      ListHeaderComponent={FavoritesOnlyPanel}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionHeading title={t(`favorites.${section.key}`)} />
        </View>
      )}
      renderItem={({ item: { name }, index, section }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          <FavoriteRow
            type={section.key}
            name={name}
            latestIncident={incidentLookups[section.key](name)[0]}
          />
        </View>
      )}
      ListFooterComponent={
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}
        >
          {t('favorites.stationNote')}
        </AppText>
      }
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: layout.screenPadding },
  heading: { paddingTop: layout.sectionGap, paddingBottom: layout.cardGap },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomColor: colors.divider,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: layout.radius,
    borderTopRightRadius: layout.radius,
  },
  lastRow: {
    borderBottomColor: colors.border,
    borderBottomLeftRadius: layout.radius,
    borderBottomRightRadius: layout.radius,
  },
  footnote: { marginTop: layout.cardGap },
}));
