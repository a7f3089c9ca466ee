import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';

interface ButtonBarProps {
  children: ReactNode;
}

const VERTICAL_PADDING = 12;

/** Holds a screen's main action at the bottom, above the home bar. */
export default function ButtonBar({ children }: ButtonBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: layout.screenPadding,
    paddingTop: VERTICAL_PADDING,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
