import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { layout } from '../../theme/layout';
import AppText from './AppText';

export interface RowProps {
  title: ReactNode;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of one row in a Panel. */
export default function Row({
  title,
  description,
  leading,
  trailing,
}: RowProps): ReactNode {
  // Large text gives the title the full width, with `trailing` below it.
  const isStacked = useHasLargeText() && Boolean(description);
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {description ? (
          <View style={styles.secondLine}>
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.description}
            >
              {description}
            </AppText>
            {isStacked && trailing}
          </View>
        ) : null}
      </View>
      {!isStacked && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 11,
  },
  texts: { flex: 1, gap: 1 },
  secondLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  description: { flex: 1 },
});
