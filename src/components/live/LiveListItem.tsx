import type { ReactNode } from 'react';
import type { LiveItem } from '../../utils/buildLiveItems';
import BannerAd from '../ads/BannerAd';
import NativeAdCard from '../ads/NativeAdCard';
import IncidentCard from '../incident/IncidentCard';
import DayHeading from './DayHeading';

interface LiveListItemProps {
  item: LiveItem;
}

export default function LiveListItem({ item }: LiveListItemProps): ReactNode {
  switch (item.type) {
    case 'dayHeading':
      return <DayHeading dayNumber={item.dayNumber} />;
    case 'incident':
      return <IncidentCard incident={item.incident} />;
    case 'bannerAd':
      return <BannerAd ad={item.ad} />;
    case 'nativeAd':
      return <NativeAdCard ad={item.ad} />;
  }
}
