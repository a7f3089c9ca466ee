import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';

interface ListCellProps {
  children: ReactNode;
}

/** The spacing around one item of a card list. */
export default function ListCell({ children }: ListCellProps): ReactNode {
  return <View style={styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({
  cell: {
    paddingHorizontal: layout.screenPadding,
    paddingVertical: layout.cardGap / 2,
  },
});
