import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TintName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import AppText from '../base/AppText';
import Badge from '../base/Badge';

interface StatusRowProps {
  label: string;
  value: string;
  /** Shows `value` as a badge instead of plain text. */
  tint?: TintName;
}

export default function StatusRow({
  label,
  value,
  tint,
}: StatusRowProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText variant="bodyStrong">{label}</AppText>
      {tint ? (
        <Badge label={value} tint={tints[tint]} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    padding: layout.cardPadding,
  },
});
