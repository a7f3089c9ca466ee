import { splitSearchTerms } from '@torenwacht/common/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import {
  OPTION_CATEGORIES,
  filterFavoriteOptions,
  listFavoriteOptions,
  type OptionCategory,
} from '../../utils/favoriteOptions';
import AppText from '../base/AppText';
import BottomSheet from '../base/BottomSheet';
import SearchField from '../base/SearchField';
import SegmentedControl from '../base/SegmentedControl';
import FavoriteOptionRow from './FavoriteOptionRow';

interface AddFavoriteSheetProps {
  onClose: () => void;
  onAdd?: () => void;
}

const SHEET_HEIGHT = 620;

export default function AddFavoriteSheet({
  onClose,
  onAdd,
}: AddFavoriteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [category, setCategory] = useState<OptionCategory>('place');
  const [query, setQuery] = useState('');
  const options = useMemo(() => listFavoriteOptions(category), [category]);
  const terms = splitSearchTerms(query);
  return (
    <BottomSheet
      title={t('addSheet.title')}
      preferredHeight={SHEET_HEIGHT}
      onClose={onClose}
    >
      <View style={styles.controls}>
        <SegmentedControl
          values={OPTION_CATEGORIES}
          selectedValue={category}
          getLabel={value => t(`addSheet.categories.${value}`)}
          onChange={setCategory}
        />
        <SearchField
          label={t(`addSheet.placeholders.${category}`)}
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlatList
        key={category}
        data={filterFavoriteOptions(options, terms)}
        keyExtractor={option => option.name}
        renderItem={({ item }) => (
          <FavoriteOptionRow
            option={item}
            highlightTerms={terms}
            onAdd={onAdd}
          />
        )}
        ListEmptyComponent={
          <AppText
            variant="paragraph"
            color="textSecondary"
            style={styles.empty}
          >
            {t('addSheet.empty', { query })}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: layout.cardGap,
    paddingHorizontal: layout.screenPadding,
    paddingBottom: 6,
  },
  empty: { padding: 32, textAlign: 'center' },
});
