import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServices } from '../../hooks/useServices';
import { shadows, type GradientColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import Icon from './Icon';

interface StripedCardProps {
  /** Colours the stripe and the icon tile, which are grey without it. */
  gradient?: GradientColors;
  icon?: IconName;
  isGlowing?: boolean;
  children: ReactNode;
}

export default function StripedCard({
  gradient,
  icon,
  isGlowing = false,
  children,
}: StripedCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { GradientView } = useServices();
  const hasLargeText = useHasLargeText();
  const fillColors = gradient ?? [colors.surfaceMuted, colors.border];
  const iconColor = gradient ? colors.white : colors.textSecondary;
  return (
    <View style={[styles.card, isGlowing && styles.glowing]}>
      <GradientView colors={fillColors} style={styles.stripe} />
      {!hasLargeText && (
        <GradientView colors={fillColors} style={styles.tile}>
          {icon && <Icon name={icon} color={iconColor} size={24} />}
        </GradientView>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: layout.radius,
    boxShadow: shadows.card,
  },
  glowing: { borderColor: colors.urgentBorder, boxShadow: shadows.urgentGlow },
  stripe: {
    width: layout.stripeWidth,
    borderTopLeftRadius: layout.radius - 1,
    borderBottomLeftRadius: layout.radius - 1,
  },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: layout.cardPadding,
    marginLeft: layout.cardPadding,
    borderRadius: layout.radiusLarge,
  },
  content: { flex: 1, gap: 1, padding: layout.cardPadding, paddingLeft: 12 },
}));
