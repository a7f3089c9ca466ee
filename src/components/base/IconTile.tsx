import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { TintName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import Icon from './Icon';

interface IconTileProps {
  icon: IconName;
  tint?: TintName;
}

/** A row's decorative icon, which gives its space to large text. */
export default function IconTile({
  icon,
  tint = 'neutral',
}: IconTileProps): ReactNode {
  const { background, text } = useTheme().tints[tint];
  if (useHasLargeText()) {
    return null;
  }
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout.radius,
  },
});
