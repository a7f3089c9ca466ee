import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { splitHighlights } from '../../utils/splitHighlights';

interface HighlightProps {
  text: string;
  terms?: string[];
}

/** Marks the search `terms` in `text`. Must be inside a text element. */
export default function Highlight({ text, terms }: HighlightProps): ReactNode {
  const styles = useStyles();
  if (!terms) {
    return text;
  }
  return splitHighlights(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.highlight, color: colors.textPrimary },
}));
