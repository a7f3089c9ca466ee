import type { Incident } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getIncidentIcon } from '../../data/icons';
import { useUnitIndex } from '../../stores/unitStore';
import { SERVICE_COLORS } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { hasMatchOnlyInRawText } from '../../utils/filterIncidents';
import {
  createPriorityBadge,
  listIncidentBadges,
} from '../../utils/listIncidentBadges';
import AppText from '../base/AppText';
import Badge from '../base/Badge';
import Highlight from '../base/Highlight';
import StripedCard from '../base/StripedCard';
import IncidentLocation from './IncidentLocation';
import IncidentTime from './IncidentTime';

export interface IncidentSummaryProps {
  incident: Incident;
  highlightTerms?: string[];
  includesDay?: boolean;
}

/** The content of an incident's card. */
export default function IncidentSummary({
  incident,
  highlightTerms,
  includesDay = false,
}: IncidentSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { service, priority, messageType, vehicleNumbers } = incident;
  const { gradient, tint } = SERVICE_COLORS[service];
  const badges = [
    ...(priority === null ? [] : [createPriorityBadge(priority)]),
    ...listIncidentBadges(incident, useUnitIndex()),
  ];
  return (
    <StripedCard
      gradient={gradient}
      icon={getIncidentIcon(incident)}
      isGlowing={priority === 1 && messageType === 'dispatch'}
    >
      <View style={styles.header}>
        <AppText variant="capitals" style={{ color: tints[tint].text }}>
          {t(`services.${service}`)}
        </AppText>
        <IncidentTime
          dispatchedAt={incident.dispatchedAt}
          includesDay={includesDay}
        />
      </View>
      <AppText
        variant="cardTitle"
        numberOfLines={3}
        maxFontSizeMultiplier={layout.headlineFontScale}
      >
        <Highlight text={incident.readableText} terms={highlightTerms} />
      </AppText>
      <IncidentLocation incident={incident} highlightTerms={highlightTerms} />
      {highlightTerms && hasMatchOnlyInRawText(incident, highlightTerms) && (
        <AppText variant="code" color="textSecondary">
          <Highlight text={incident.rawText} terms={highlightTerms} />
        </AppText>
      )}
      {badges.length + vehicleNumbers.length > 0 && (
        <View style={styles.footer}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} tint={tints[badge.tint]} />
          ))}
          {vehicleNumbers.length > 0 && badges.length <= 1 && (
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.vehicleCount}
            >
              {t('incident.vehicles', { count: vehicleNumbers.length })}
            </AppText>
          )}
        </View>
      )}
    </StripedCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: 6,
  },
  vehicleCount: { marginLeft: 'auto' },
});
