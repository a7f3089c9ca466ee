import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import AppText from './AppText';
import SectionHeading from './SectionHeading';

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
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: layout.cardGap },
});
