import type { Incident, Service } from '@torenwacht/common/incident';
import { useMemo, useState } from 'react';
import { useCachedIncidents } from '../stores/incidentStore';
import { filterByServices } from '../utils/filterIncidents';

interface LiveIncidents {
  visibleIncidents: Incident[];
  /** The number of new incidents that wait until the list is unfrozen. */
  pendingCount: number;
}

/** Returns the filtered cache. While `isFrozen`, the visible list stays as it was. */
export function useLiveIncidents(
  listFilter: Service[],
  isFrozen: boolean,
): LiveIncidents {
  const cachedIncidents = useCachedIncidents();
  const [snapshot, setSnapshot] = useState(cachedIncidents);
  if (!isFrozen && snapshot !== cachedIncidents) {
    setSnapshot(cachedIncidents);
  }

  const visibleIncidents = useMemo(
    () => filterByServices(snapshot, listFilter),
    [snapshot, listFilter],
  );
  const pendingCount = useMemo(() => {
    const snapshotIds = new Set(snapshot.map(({ id }) => id));
    const newIncidents = cachedIncidents.filter(
      ({ id }) => !snapshotIds.has(id),
    );
    return filterByServices(newIncidents, listFilter).length;
  }, [snapshot, cachedIncidents, listFilter]);

  return { visibleIncidents, pendingCount };
}
