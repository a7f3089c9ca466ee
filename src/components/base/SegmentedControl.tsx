import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import AppText from './AppText';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} role="radiogroup" style={styles.group}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              maxFontSizeMultiplier={layout.compactFontScale}
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', gap: 8 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: layout.radius,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
