import type { UnitCode } from '@torenwacht/common/units';
import { sql, type Generated } from 'kysely';
import type { Database } from '../database/database';
import { splitIntoChunks } from '../splitIntoChunks';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_ROW_COUNT = 2000;

export interface ImportedUnit extends Omit<UnitCode, 'vehicleType'> {
  capcode: string;
}

export interface ImportedUnitTable extends ImportedUnit {
  importedAt: Generated<Date>;
}

/** Adds `units` in one transaction, replacing earlier imports of a capcode. */
export async function saveImportedUnits(
  database: Database,
  units: ImportedUnit[],
): Promise<void> {
  await database.transaction().execute(async transaction => {
    for (const chunk of splitIntoChunks(units, INSERT_ROW_COUNT)) {
      await transaction
        .insertInto('importedUnits')
        .values(chunk)
        .onConflict(conflict =>
          conflict.column('capcode').doUpdateSet(({ ref }) => ({
            vehicleNumber: ref('excluded.vehicleNumber'),
            unitName: ref('excluded.unitName'),
            station: ref('excluded.station'),
            service: ref('excluded.service'),
            importedAt: ref('excluded.importedAt'),
          })),
        )
        .execute();
    }
  });
}

export function listImportedUnits(database: Database): Promise<ImportedUnit[]> {
  return database
    .selectFrom('importedUnits')
    .select(['capcode', 'vehicleNumber', 'unitName', 'station', 'service'])
    .orderBy('capcode')
    .execute();
}

/** Returns a value that changes with every import and every deletion. */
export async function getImportRevision(database: Database): Promise<string> {
  const { revision } = await database
    .selectFrom('importedUnits')
    .select(
      sql<string>`concat(count(*), ':', sum(imported_at - timestamptz 'epoch'))`.as(
        'revision',
      ),
    )
    .executeTakeFirstOrThrow();
  return revision;
}
