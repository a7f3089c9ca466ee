import { useState } from 'react';
import { useServices } from './useServices';

interface ManualRefresh {
  isRefreshing: boolean;
  refreshIncidents: () => Promise<void>;
}

export function useManualRefresh(): ManualRefresh {
  const { poller } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshIncidents(): Promise<void> {
    setIsRefreshing(true);
    await poller.refreshManually();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshIncidents };
}
