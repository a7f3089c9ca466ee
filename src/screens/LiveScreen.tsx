import type { ReactNode } from 'react';
import Screen from '../components/base/Screen';
import IncidentListSkeleton from '../components/incident/IncidentListSkeleton';
import ConnectionBanner from '../components/live/ConnectionBanner';
import LiveHeader from '../components/live/LiveHeader';
import LiveList from '../components/live/LiveList';
import { useConnectionStore, useIsOffline } from '../stores/connectionStore';
import { useIncidentStore } from '../stores/incidentStore';

export default function LiveScreen(): ReactNode {
  const isFirstPollPending = useConnectionStore(
    state => state.lastPollResult === 'none',
  );
  const isCacheEmpty = useIncidentStore(
    state => state.cache.incidents.length === 0,
  );
  const hasOfflineEmptyState = useIsOffline() && isCacheEmpty;
  return (
    <Screen header={<LiveHeader />}>
      {!hasOfflineEmptyState && <ConnectionBanner />}
      {isFirstPollPending && isCacheEmpty ? (
        <IncidentListSkeleton />
      ) : (
        <LiveList />
      )}
    </Screen>
  );
}
