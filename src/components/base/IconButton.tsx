import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../../types/icon';
import Icon from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={colors[color]} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
