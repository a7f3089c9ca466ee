import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import type { IconName } from '../../types/icon';
import AppText from './AppText';
import Icon from './Icon';

interface BannerProps {
  icon: IconName;
  message: string;
}

/** A full-width warning strip under a screen's header. */
export default function Banner({ icon, message }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.banner}>
      <Icon name={icon} color={styles.message.color} size={18} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={layout.compactFontScale}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.screenPadding,
    paddingVertical: 10,
    backgroundColor: tints.amber.background,
  },
  message: { flex: 1, color: tints.amber.text },
}));
