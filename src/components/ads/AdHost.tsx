import { useEffect, type ReactNode } from 'react';
import { setOpenedAd, useAdStore, useAds } from '../../stores/adStore';
import {
  dismissInterstitial,
  selectInterstitialCount,
  selectIsInterstitialVisible,
  useCounterStore,
} from '../../stores/counterStore';
import FullScreenAd from './FullScreenAd';

/** Shows the interstitial when it is due, or the ad that the user tapped. */
export default function AdHost(): ReactNode {
  const ads = useAds();
  const openedAd = useAdStore(state => state.openedAd);
  const isInterstitialVisible = useCounterStore(selectIsInterstitialVisible);
  const interstitialAd =
    ads[useCounterStore(selectInterstitialCount) % ads.length];

  // An ad that loads later must not appear at an unexpected moment.
  useEffect(() => {
    if (isInterstitialVisible && !interstitialAd) {
      dismissInterstitial();
    }
  }, [isInterstitialVisible, interstitialAd]);

  if (isInterstitialVisible && interstitialAd) {
    return <FullScreenAd ad={interstitialAd} onClose={dismissInterstitial} />;
  }
  return (
    openedAd && <FullScreenAd ad={openedAd} onClose={() => setOpenedAd(null)} />
  );
}
