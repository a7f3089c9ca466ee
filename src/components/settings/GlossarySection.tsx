import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { layout } from '../../theme/layout';
import { listAbbreviations } from '../../utils/explainAbbreviations';
import AppText from '../base/AppText';
import Panel from '../base/Panel';
import Section from '../base/Section';

export default function GlossarySection(): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Section title={t('glossary.title')}>
      <Panel>
        {listAbbreviations().map(({ term, meaning }) => (
          <View
            key={term}
            accessible
            style={[styles.entry, !hasLargeText && styles.row]}
          >
            <AppText variant="rowTitle" style={styles.term}>
              {term}
            </AppText>
            <AppText variant="body" color="textBody" style={styles.meaning}>
              {meaning}
            </AppText>
          </View>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: layout.cardPadding, paddingVertical: 10 },
  row: { flexDirection: 'row', gap: 12 },
  term: { minWidth: 52 },
  meaning: { flexShrink: 1 },
});
