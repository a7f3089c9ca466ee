import { FlashList } from '@shopify/flash-list';
import type { Incident } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import ListCell from '../base/ListCell';
import ListHeading from '../base/ListHeading';
import IncidentCard from './IncidentCard';

interface IncidentListProps {
  heading: string;
  incidents: Incident[];
  highlightTerms?: string[];
}

/** Cards under one heading, without ads or day headings. */
export default function IncidentList({
  heading,
  incidents,
  highlightTerms,
}: IncidentListProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={incidents}
      keyExtractor={incident => incident.id}
      renderItem={({ item }) => (
        <ListCell>
          <IncidentCard
            incident={item}
            highlightTerms={highlightTerms}
            includesDay
          />
        </ListCell>
      )}
      ListHeaderComponent={
        <ListCell>
          <ListHeading title={heading} />
        </ListCell>
      }
      maintainVisibleContentPosition={{
        autoscrollToTopThreshold: layout.touchTarget,
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingTop: layout.cardGap / 2,
        paddingBottom: insets.bottom + layout.cardGap,
      }}
    />
  );
}
