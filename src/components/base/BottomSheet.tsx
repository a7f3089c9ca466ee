import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import AppText from './AppText';
import IconButton from './IconButton';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Without it, the sheet is as high as its content. It shrinks to fit. */
  preferredHeight?: number;
  children: ReactNode;
}

export default function BottomSheet({
  title,
  onClose,
  preferredHeight,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetBounds = {
    height: preferredHeight,
    marginTop: insets.top + layout.cardGap,
    paddingBottom: insets.bottom,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, sheetBounds]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="header"
              maxFontSizeMultiplier={layout.compactFontScale}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: { flexShrink: 1, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingLeft: layout.screenPadding,
  },
  title: { flex: 1 },
}));
