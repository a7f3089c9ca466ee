import { PLACES } from '@torenwacht/common/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFavoriteStore } from '../../stores/favoriteStore';
import Button from '../base/Button';
import ScrollContent from '../base/ScrollContent';
import Section from '../base/Section';

interface SearchSuggestionsProps {
  onSelect: (query: string) => void;
}

const PLACE_SUGGESTION_COUNT = 8;

/** Suggests the favourite places, then the largest ones, and common topics. */
export default function SearchSuggestions({
  onSelect,
}: SearchSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const favoritePlaces = useFavoriteStore(state => state.places);
  const placeNames = new Set(
    [...favoritePlaces, ...PLACES].map(({ name }) => name),
  );
  const groups = [
    {
      title: t('search.places'),
      queries: [...placeNames].slice(0, PLACE_SUGGESTION_COUNT),
    },
    {
      title: t('search.topics'),
      queries: t('search.topicSuggestions', { returnObjects: true }),
    },
  ];
  return (
    <ScrollContent>
      {groups.map(({ title, queries }) => (
        <Section key={title} title={title}>
          <View style={styles.suggestions}>
            {queries.map(query => (
              <Button
                key={query}
                variant="secondary"
                size="small"
                label={query}
                onPress={() => onSelect(query)}
              />
            ))}
          </View>
        </Section>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
