import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tint } from '../../theme/colors';
import { layout } from '../../theme/layout';
import type { IconName } from '../../types/icon';
import AppText from './AppText';
import Icon from './Icon';

interface BadgeProps {
  label: string;
  tint: Tint;
  icon?: IconName;
}

export default function Badge({ label, tint, icon }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: tint.background }]}>
      {icon && <Icon name={icon} color={tint.text} size={13} />}
      <AppText
        variant="badge"
        maxFontSizeMultiplier={layout.compactFontScale}
        style={{ color: tint.text }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: layout.radius,
  },
});
