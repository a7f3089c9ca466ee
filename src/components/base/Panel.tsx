import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';

interface PanelProps {
  isAccented?: boolean;
  children: ReactNode;
}

/** A bordered surface with a divider between its children. */
export default function Panel({
  isAccented = false,
  children,
}: PanelProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.panel, isAccented && styles.accented]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: layout.radius,
  },
  accented: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
