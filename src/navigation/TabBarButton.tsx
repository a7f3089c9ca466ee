import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import AppText from '../components/base/AppText';
import Icon from '../components/base/Icon';
import Touchable from '../components/base/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import type { IconName } from '../types/icon';
import type { TabRoutes } from './types';

interface TabBarButtonProps {
  name: keyof TabRoutes;
  isActive: boolean;
  hasBadge: boolean;
  onPress: () => void;
}

const ICONS: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> =
  {
    Live: { active: 'access-point', inactive: 'access-point' },
    Search: { active: 'magnify', inactive: 'magnify' },
    Favorites: { active: 'star', inactive: 'star-outline' },
    Settings: { active: 'cog', inactive: 'cog-outline' },
  };

export default function TabBarButton({
  name,
  isActive,
  hasBadge,
  onPress,
}: TabBarButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isActive ? 'textPrimary' : 'textSecondary';
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      // On iOS the tab role has no trait, so VoiceOver would read plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.indicator, isActive && styles.activeIndicator]} />
      <Icon
        name={ICONS[name][isActive ? 'active' : 'inactive']}
        color={colors[color]}
        size={24}
      />
      <AppText variant="tabLabel" color={color} allowFontScaling={false}>
        {label}
      </AppText>
      {hasBadge && (
        <View style={styles.badge}>
          <AppText variant="tabBadge" color="white" allowFontScaling={false}>
            {t('tabs.badge')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: 6 },
  indicator: { width: 40, height: 3, marginTop: -1, marginBottom: 5 },
  activeIndicator: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: 4,
    left: '54%',
    width: 42,
    alignItems: 'center',
    borderRadius: layout.radius,
    backgroundColor: colors.urgent,
  },
}));
