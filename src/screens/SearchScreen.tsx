import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import Screen from '../components/base/Screen';
import SearchField from '../components/base/SearchField';
import TitleBar from '../components/base/TitleBar';
import SearchResults from '../components/search/SearchResults';
import SearchSuggestions from '../components/search/SearchSuggestions';
import { layout } from '../theme/layout';

const SEARCH_DEBOUNCE_MS = 300;

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const [query, setQuery] = useState('');
  const setQueryDebounced = useDebouncedCallback(setQuery, SEARCH_DEBOUNCE_MS);

  function changeInputText(text: string): void {
    setInputText(text);
    setQueryDebounced(text.trim());
    if (text === '') {
      setQueryDebounced.flush();
    }
  }

  function selectSuggestion(suggestion: string): void {
    Keyboard.dismiss();
    changeInputText(suggestion);
    setQueryDebounced.flush();
  }

  return (
    <Screen
      header={
        <>
          <TitleBar title={t('tabs.Search')} />
          <View style={styles.field}>
            <SearchField
              label={t('search.placeholder')}
              value={inputText}
              onChange={changeInputText}
            />
          </View>
        </>
      }
    >
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {query === '' ? (
          <SearchSuggestions onSelect={selectSuggestion} />
        ) : (
          <SearchResults query={query} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: layout.screenPadding, paddingBottom: 12 },
  content: { flex: 1 },
});
