import {
  createUnitIndex,
  unitCodeSchema,
  type UnitCode,
  type UnitIndex,
} from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createListSchema } from '../utils/createListSchema';
import { memoizeByObject } from '../utils/memoizeByObject';
import { createPersistOptions, epochMsSchema } from './persistence';

interface UnitState {
  /** The last valid table from the server. */
  downloadedUnits: UnitCode[];
  refreshedAtMs: number;
}

export const useUnitStore = create<UnitState>()(
  persist(
    (): UnitState => ({ downloadedUnits: [], refreshedAtMs: 0 }),
    createPersistOptions<UnitState>('units', {
      downloadedUnits: createListSchema(unitCodeSchema),
      refreshedAtMs: epochMsSchema,
    }),
  ),
);

const getUnitIndex = memoizeByObject((downloadedUnits: UnitCode[]) =>
  createUnitIndex([...downloadedUnits, ...BUNDLED_UNITS]),
);

export function useUnitIndex(): UnitIndex {
  return useUnitStore(state => getUnitIndex(state.downloadedUnits));
}

export function storeUnits(downloadedUnits: UnitCode[]): void {
  useUnitStore.setState({ downloadedUnits, refreshedAtMs: Date.now() });
}
