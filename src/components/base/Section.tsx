import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import AppText from './AppText';

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export default function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="capitals">
          {title}
        </AppText>
      </View>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: layout.cardGap },
  heading: {
    paddingLeft: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
}));
