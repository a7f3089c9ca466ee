import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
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
  return (
    <View style={styles.container}>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon name={icon} color={colors.accentText} size={48} />
        </View>
      </View>
      <AppText role="heading" variant="screenTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" style={styles.text}>
        {body}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 16,
  },
  outerCircle: {
    padding: 16,
    marginBottom: 14,
    borderRadius: '50%',
    backgroundColor: colors.accentTint,
  },
  innerCircle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    backgroundColor: tints.amber.background,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  action: { marginTop: 16, paddingHorizontal: 24 },
}));
