import { useEffect } from 'react';
import { containerRef } from '../navigation/containerRef';
import { setOpenedAd } from '../stores/adStore';
import { setPendingIncidentId, usePushTapStore } from '../stores/pushTapStore';

/** Opens the incident of a tapped push above Live, once `isNavigatorReady`. */
export function usePushNavigation(isNavigatorReady: boolean): void {
  const incidentId = usePushTapStore(state => state.pendingIncidentId);

  useEffect(() => {
    if (isNavigatorReady && incidentId !== null) {
      containerRef.reset({
        index: 1,
        routes: [
          { name: 'Tabs' },
          { name: 'Detail', params: { incidentId, isFromPush: true } },
        ],
      });
      setOpenedAd(null);
      setPendingIncidentId(null);
    }
  }, [isNavigatorReady, incidentId]);
}
