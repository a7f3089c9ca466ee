import type { Ad } from '@torenwacht/common/ads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AD_ICON_NAMES } from '../../data/icons';
import { setOpenedAd } from '../../stores/adStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import Touchable from '../base/Touchable';

interface BannerAdProps {
  ad: Ad;
}

export default function BannerAd({ ad }: BannerAdProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      testID="banner-ad"
      onPress={() => setOpenedAd(ad)}
      style={styles.banner}
    >
      <Icon
        name={AD_ICON_NAMES[ad.icon]}
        color={colors.textSecondary}
        size={24}
      />
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {t('ads.label')}
        </AppText>
        <AppText variant="label">{ad.title}</AppText>
      </View>
      <Icon name="chevron-right" color={colors.textSecondary} size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 8,
    borderRadius: layout.radius,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
}));
