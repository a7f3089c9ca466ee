import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import AppText from './AppText';
import IconButton from './IconButton';

interface TitleBarProps {
  title: string;
  /** Adds a back button; a tab has none. */
  onBack?: () => void;
  /** The actions at the right. */
  children?: ReactNode;
}

export default function TitleBar({
  title,
  onBack,
  children,
}: TitleBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, onBack && styles.barWithBack]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'header' : 'screenTitle'}
        maxFontSizeMultiplier={layout.compactFontScale}
        style={[styles.title, onBack && styles.titleWithBack]}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: layout.screenPadding,
  },
  barWithBack: { paddingHorizontal: 6 },
  title: { flex: 1 },
  titleWithBack: { marginLeft: 10 },
});
