import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';

interface ScrollContentProps {
  children: ReactNode;
}

/** A screen's scrolling column of sections. */
export default function ScrollContent({
  children,
}: ScrollContentProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + layout.screenPadding;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: layout.screenPadding,
    gap: layout.sectionGap,
  },
});
