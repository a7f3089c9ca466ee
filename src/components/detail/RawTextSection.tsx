import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { explainAbbreviations } from '../../utils/explainAbbreviations';
import AppText from '../base/AppText';
import Section from '../base/Section';

interface RawTextSectionProps {
  rawText: string;
}

export default function RawTextSection({
  rawText,
}: RawTextSectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('detail.rawText')}>
      <View style={styles.quote}>
        <AppText selectable variant="code" color="textBody">
          {rawText}
        </AppText>
      </View>
      <View style={styles.explanations}>
        {explainAbbreviations(rawText).map(({ term, meaning }) => (
          <AppText key={term} variant="caption" color="textSecondary">
            <AppText variant="captionStrong" color="textBody">
              {term}
            </AppText>{' '}
            {meaning}
          </AppText>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    padding: layout.cardPadding,
    backgroundColor: colors.surfaceMuted,
    borderLeftWidth: layout.stripeWidth,
    borderLeftColor: colors.marker,
  },
  explanations: { gap: 3 },
}));
