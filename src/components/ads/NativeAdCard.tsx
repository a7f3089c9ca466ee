import type { Ad } from '@torenwacht/common/ads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AD_ICON_NAMES } from '../../data/icons';
import { setOpenedAd } from '../../stores/adStore';
import { layout } from '../../theme/layout';
import AppText from '../base/AppText';
import StripedCard from '../base/StripedCard';
import Touchable from '../base/Touchable';

interface NativeAdCardProps {
  ad: Ad;
}

export default function NativeAdCard({ ad }: NativeAdCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable testID="native-ad" onPress={() => setOpenedAd(ad)}>
      <StripedCard icon={AD_ICON_NAMES[ad.icon]}>
        <AppText variant="capitals" color="textSecondary">
          {t('ads.label')}
        </AppText>
        <AppText
          variant="cardTitle"
          maxFontSizeMultiplier={layout.headlineFontScale}
        >
          {ad.title}
        </AppText>
        <AppText variant="body" color="textBody">
          {ad.body}
        </AppText>
      </StripedCard>
    </Touchable>
  );
}
