import type { Incident } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventIncidents } from '../../hooks/useEventIncidents';
import { useUnitIndex } from '../../stores/unitStore';
import { layout } from '../../theme/layout';
import { buildTimeline } from '../../utils/buildTimeline';
import Panel from '../base/Panel';
import Section from '../base/Section';
import TimelineRow from './TimelineRow';

interface TimelineSectionProps {
  incident: Incident;
  onSelect: (incidentId: string) => void;
}

/** The messages of the incident's event; absent when there is only one. */
export default function TimelineSection({
  incident,
  onSelect,
}: TimelineSectionProps): ReactNode {
  const { t } = useTranslation();
  const entries = buildTimeline(
    useEventIncidents(incident.eventId),
    useUnitIndex(),
  );
  if (entries.length < 2) {
    return null;
  }
  return (
    <Section title={t('timeline.title')}>
      <Panel>
        <View style={styles.rows}>
          {entries.map((entry, index) => (
            <TimelineRow
              key={entry.incident.id}
              entry={entry}
              isCurrent={entry.incident.id === incident.id}
              isLast={index === entries.length - 1}
              onPress={() => onSelect(entry.incident.id)}
            />
          ))}
        </View>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { paddingTop: layout.cardPadding },
});
