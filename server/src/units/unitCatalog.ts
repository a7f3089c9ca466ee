import { createUnitIndex, type UnitIndex } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { hash } from 'node:crypto';
import { coalesceCalls } from '../coalesceCalls';
import type { Database } from '../database/database';
import { isBundledCapcode } from './bundledCapcodes';
import {
  getImportRevision,
  listImportedUnits,
  type ImportedUnit,
} from './unitQueries';

interface UnitTable {
  index: UnitIndex;
  json: string;
  etag: string;
}

/** The bundled units followed by the imported ones, kept in memory. */
export interface UnitCatalog {
  /** Returns the index as of the last refresh. */
  getUnitIndex(): UnitIndex;
  /** Reloads the imported units if they changed. */
  refreshTable(): Promise<UnitTable>;
}

function buildUnitTable(importedUnits: ImportedUnit[]): UnitTable {
  const addedUnits = importedUnits
    .filter(({ capcode }) => !isBundledCapcode(capcode))
    .map(unit => ({ ...unit, vehicleType: null }));
  const units = [...BUNDLED_UNITS, ...addedUnits];
  const json = JSON.stringify(units);
  return {
    index: createUnitIndex(units),
    json,
    etag: `W/"${hash('sha1', json, 'base64url')}"`,
  };
}

export function createUnitCatalog(database: Database): UnitCatalog {
  let table = buildUnitTable([]);
  let loadedRevision: string | null = null;

  return {
    getUnitIndex: () => table.index,
    refreshTable: coalesceCalls(async () => {
      const revision = await getImportRevision(database);
      if (revision !== loadedRevision) {
        table = buildUnitTable(await listImportedUnits(database));
        loadedRevision = revision;
      }
      return table;
    }),
  };
}
