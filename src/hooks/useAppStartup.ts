import { useEffect, useState } from 'react';
import { startAppServices, type AppServices } from '../services/appServices';
import { hydrateStores } from '../stores/hydrateStores';

/** Loads the stores, then runs `services`. Returns whether the stores are loaded. */
export function useAppStartup(services: AppServices): boolean {
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    hydrateStores().then(() => setIsHydrated(true));
  }, []);

  useEffect(
    () => (isHydrated ? startAppServices(services) : undefined),
    [isHydrated, services],
  );

  return isHydrated;
}
