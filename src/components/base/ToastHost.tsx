import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastStore } from '../../stores/toastStore';
import { darkTheme, lightTheme, shadows } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { ThemeOverrideContext, useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears both the tab bar and Detail's button bar. */
const BOTTOM_OFFSET = 74;
const MIN_BOTTOM_INSET = 10;

const ICONS = {
  success: { name: 'check-circle', tint: 'green' },
  error: { name: 'alert-circle', tint: 'red' },
} as const;

export default function ToastHost(): ReactNode {
  const styles = useStyles();
  // The toast is dark on a light screen and light on a dark one.
  const inverseTheme = useTheme().isDark ? lightTheme : darkTheme;
  const bottom =
    Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET) + BOTTOM_OFFSET;
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { type, message, action } = toast;
  return (
    <Animated.View entering={FadeInDown} style={[styles.toast, { bottom }]}>
      <ThemeOverrideContext value={inverseTheme}>
        <Icon
          name={ICONS[type].name}
          color={inverseTheme.tints[ICONS[type].tint].text}
          size={20}
        />
        <View style={styles.content}>
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={layout.compactFontScale}
            style={styles.message}
          >
            {message}
          </AppText>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            >
              <AppText
                variant="label"
                color="accentText"
                maxFontSizeMultiplier={layout.compactFontScale}
              >
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </ThemeOverrideContext>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  toast: {
    position: 'absolute',
    left: layout.screenPadding,
    right: layout.screenPadding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.cardPadding,
    borderRadius: layout.radius,
    backgroundColor: tints.inverse.background,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: layout.cardPadding },
  action: { justifyContent: 'center' },
}));
