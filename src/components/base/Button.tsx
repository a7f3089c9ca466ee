import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: 'primary' | 'secondary';
  size?: 'large' | 'small';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colorName = variant === 'primary' ? 'onAccent' : 'textPrimary';
  const color = useTheme().colors[colorName];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[variant],
        styles[size],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={20} />}
      <AppText
        variant={size === 'large' ? 'button' : 'rowTitle'}
        color={colorName}
        maxFontSizeMultiplier={layout.compactFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={20} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
    borderRadius: layout.radius,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  large: { minHeight: layout.buttonHeight, paddingHorizontal: 18 },
  small: { paddingHorizontal: 12 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
