import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useHasFavorites } from '../../stores/favoriteStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import AppText from '../base/AppText';
import FavoritesOnlyPanel from '../favorites/FavoritesOnlyPanel';
import AudibilityNotice from '../settings/AudibilityNotice';
import EmergencyIllustration from './EmergencyIllustration';
import FavoritesIllustration from './FavoritesIllustration';
import IllustrationFrame from './IllustrationFrame';
import LiveIllustration from './LiveIllustration';
import NotificationIllustration from './NotificationIllustration';

const ILLUSTRATIONS = {
  live: LiveIllustration,
  notifications: NotificationIllustration,
  favorites: FavoritesIllustration,
  disclaimer: EmergencyIllustration,
};

export type OnboardingPageName = keyof typeof ILLUSTRATIONS;

interface OnboardingPageProps {
  name: OnboardingPageName;
  isActive: boolean;
}

export default function OnboardingPage({
  name,
  isActive,
}: OnboardingPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const hasFavorites = useHasFavorites();
  const Illustration = ILLUSTRATIONS[name];
  return (
    <View aria-hidden={!isActive} style={styles.page}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <IllustrationFrame>
          <Illustration />
        </IllustrationFrame>
        <View style={[styles.texts, !isNarrow && styles.alignedTexts]}>
          <AppText variant="capitals" color="accentText">
            {t(`onboarding.${name}.topic`)}
          </AppText>
          <AppText
            role="heading"
            variant={isNarrow ? 'headline' : 'display'}
            maxFontSizeMultiplier={layout.compactFontScale}
          >
            {t(`onboarding.${name}.title`)}
          </AppText>
          <View style={styles.rule} />
          <AppText variant="paragraph" color="textBody">
            {t(`onboarding.${name}.body`)}
          </AppText>
          {name === 'notifications' && <AudibilityNotice />}
          {name === 'favorites' && hasFavorites && <FavoritesOnlyPanel />}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: 24, paddingVertical: 8 },
  texts: { gap: 10 },
  // Keeps the headline at the same height on every page.
  alignedTexts: { minHeight: 260 },
  rule: {
    width: 60,
    height: 4,
    marginVertical: 2,
    backgroundColor: colors.accent,
  },
}));
