import type { Ad } from '@torenwacht/common/ads';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AD_ICON_NAMES } from '../../data/icons';
import { useServices } from '../../hooks/useServices';
import { displayError } from '../../stores/toastStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import AppText from '../base/AppText';
import Button from '../base/Button';
import Icon from '../base/Icon';

interface AdCreativeProps {
  ad: Ad;
  onLinkPress: () => void;
}

/** An ad's full text, with its link if it has one. */
export default function AdCreative({
  ad,
  onLinkPress,
}: AdCreativeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { linkOpener } = useServices();
  const { url } = ad;

  function openLink(linkUrl: string): void {
    onLinkPress();
    linkOpener.openUrl(linkUrl).catch(() => displayError(t('ads.linkFailed')));
  }

  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        <View style={styles.backSquare} />
        <View style={styles.frontSquare}>
          <Icon
            name={AD_ICON_NAMES[ad.icon]}
            color={colors.onAccent}
            size={72}
          />
        </View>
      </View>
      <AppText
        variant="headline"
        maxFontSizeMultiplier={layout.compactFontScale}
      >
        {ad.title}
      </AppText>
      <AppText variant="paragraph" color="textBody">
        {ad.body}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('ads.advertiser', { advertiser: ad.advertiser })}
      </AppText>
      {url !== null && (
        <Button
          variant="secondary"
          size="small"
          trailingIcon="open-in-new"
          label={t('ads.openLink')}
          onPress={() => openLink(url)}
          style={styles.link}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, gap: layout.cardGap },
  artwork: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    marginBottom: 8,
    borderRadius: layout.radiusLarge,
    backgroundColor: colors.surfaceStrong,
    overflow: 'hidden',
  },
  backSquare: {
    position: 'absolute',
    width: 190,
    height: 190,
    borderRadius: layout.radiusLarge,
    backgroundColor: colors.accentGlow,
    transform: [{ rotate: '-14deg' }],
  },
  frontSquare: {
    width: 116,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout.radiusLarge,
    backgroundColor: colors.accent,
  },
  link: { alignSelf: 'flex-start' },
}));
