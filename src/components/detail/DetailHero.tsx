import type { Incident } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getIncidentIcon } from '../../data/icons';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useServices } from '../../hooks/useServices';
import { useTodayNumber } from '../../stores/clockStore';
import { useUnitIndex } from '../../stores/unitStore';
import { SERVICE_COLORS, lightTheme } from '../../theme/colors';
import { layout } from '../../theme/layout';
import {
  formatAddress,
  preventRoadMarkerWrap,
} from '../../utils/describeIncident';
import { formatDayAndTime } from '../../utils/formatTime';
import { listIncidentBadges } from '../../utils/listIncidentBadges';
import AppText from '../base/AppText';
import Badge from '../base/Badge';
import Icon from '../base/Icon';

interface DetailHeroProps {
  incident: Incident;
}

/** The width of "Koolmonoxidemelder" at 100% text, with the screen padding. */
const HEADLINE_WORD_WIDTH = 270;

// The gradient is the same in both themes, and so is everything on it.
const { colors, tints } = lightTheme;

export default function DetailHero({ incident }: DetailHeroProps): ReactNode {
  const { t } = useTranslation();
  const { GradientView } = useServices();
  const { service, priority, street, siteName } = incident;
  const { textGradient, tint } = SERVICE_COLORS[service];
  const time = formatDayAndTime(
    Date.parse(incident.dispatchedAt),
    useTodayNumber(),
  );
  const badges = listIncidentBadges(incident, useUnitIndex());
  const address = preventRoadMarkerWrap(formatAddress(incident));
  const windowWidth = useWindowDimensions().width;
  const isNarrow = useIsNarrowLayout();
  return (
    <GradientView colors={textGradient}>
      <View style={styles.watermark}>
        <Icon
          name={getIncidentIcon(incident)}
          color={colors.white}
          size={112}
        />
      </View>
      <View style={styles.content}>
        <AppText variant="capitals" color="white">
          {t(`services.${service}`)} · {time}
        </AppText>
        <AppText
          role="heading"
          variant={isNarrow ? 'screenTitle' : 'headline'}
          color="white"
          maxFontSizeMultiplier={windowWidth / HEADLINE_WORD_WIDTH}
        >
          {incident.readableText}
        </AppText>
        {address !== '' && (
          <AppText
            variant="lead"
            color="white"
            maxFontSizeMultiplier={layout.headlineFontScale}
          >
            {address}
          </AppText>
        )}
        {street !== null && siteName !== null && (
          <AppText
            variant="body"
            color="white"
            maxFontSizeMultiplier={layout.headlineFontScale}
          >
            {siteName}
          </AppText>
        )}
        <View style={styles.badges}>
          {priority !== null && (
            <Badge
              label={`${t('incident.priority', { priority })} · ${t(`incident.urgency.prio${priority}`)}`}
              tint={{ background: colors.white, text: tints[tint].text }}
            />
          )}
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} tint={tints[badge.tint]} />
          ))}
        </View>
      </View>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  watermark: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: 8,
    overflow: 'hidden',
    opacity: 0.13,
  },
  content: {
    gap: 4,
    paddingHorizontal: layout.screenPadding,
    paddingVertical: 20,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 8 },
});
