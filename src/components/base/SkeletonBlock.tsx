import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
}

export default function SkeletonBlock({
  width,
  height,
}: SkeletonBlockProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: layout.radius, backgroundColor: colors.border },
}));
