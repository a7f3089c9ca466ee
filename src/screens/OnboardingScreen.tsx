import { useRef, useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { SafeAreaView } from 'react-native-safe-area-context';
import OnboardingActions from '../components/onboarding/OnboardingActions';
import OnboardingPage, {
  type OnboardingPageName,
} from '../components/onboarding/OnboardingPage';
import PageIndicator from '../components/onboarding/PageIndicator';
import { createThemedStyles } from '../theme/createThemedStyles';

const PAGE_NAMES: OnboardingPageName[] = [
  'live',
  'notifications',
  'favorites',
  'disclaimer',
];

/** Leaves vertical drags to a page that scrolls. */
function restrictToHorizontal(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

export default function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function showNextPage(): void {
    setPageIndex(pageIndex + 1);
    carouselRef.current?.scrollTo({ index: pageIndex + 1, animated: true });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <Carousel
        ref={carouselRef}
        data={PAGE_NAMES}
        loop={false}
        overscrollEnabled={false}
        itemSize={width}
        style={styles.carousel}
        onConfigurePanGesture={restrictToHorizontal}
        onSnapToItem={setPageIndex}
        renderItem={({ item, index }) => (
          <OnboardingPage name={item} isActive={index === pageIndex} />
        )}
      />
      <View style={styles.footer}>
        <PageIndicator pageIndex={pageIndex} pageCount={PAGE_NAMES.length} />
        <OnboardingActions
          pageName={PAGE_NAMES[pageIndex] ?? 'disclaimer'}
          onNext={showNextPage}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  carousel: { flex: 1 },
  footer: { gap: 20, paddingHorizontal: 24, paddingVertical: 12 },
}));
