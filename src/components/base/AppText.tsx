import { createContext, useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { typography, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
}

const MAX_FONT_SCALE = 2;

/** True inside an illustration, whose text ignores the system's text size. */
export const FixedFontSizeContext = createContext(false);

export default function AppText({
  variant,
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const isFixedSize = useContext(FixedFontSizeContext);
  return (
    <Text
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
