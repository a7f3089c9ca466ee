import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import Icon from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'isBusy'>;
}

export default function EmptyState({
  icon,
  title,
  body,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconSize = useIsNarrowLayout() ? 32 : 48;
  return (
    <View style={styles.container}>
      <View
        style={[styles.circle, styles.outerCircle, { padding: iconSize / 3 }]}
      >
        <View
          style={[styles.circle, { width: 2 * iconSize, height: 2 * iconSize }]}
        >
          <Icon name={icon} color={colors.accentText} size={iconSize} />
        </View>
      </View>
      <AppText
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={layout.headlineFontScale}
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" style={styles.text}>
        {body}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    backgroundColor: colors.accentGlow,
  },
  outerCircle: { marginBottom: 12 },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  action: { marginTop: 16, paddingHorizontal: 24 },
}));
