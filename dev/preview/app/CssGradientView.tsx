import { View, type ViewStyle } from 'react-native';
import type { GradientViewProps } from '../../../src/services/nativeViews';

export default function CssGradientView({
  colors,
  style,
  children,
}: GradientViewProps): React.JSX.Element {
  const gradientStyle = {
    backgroundImage: `linear-gradient(135deg, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}
