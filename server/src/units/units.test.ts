import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { createTestDatabase } from '../../test/testDatabase';
import { createTestServer } from '../../test/testServer';
import { createUnitCatalog } from './unitCatalog';
import {
  listImportedUnits,
  saveImportedUnits,
  type ImportedUnit,
} from './unitQueries';

const UNIT: ImportedUnit = {
  capcode: '0101001',
  vehicleNumber: null,
  unitName: 'Bevelvoerders',
  station: 'Aalsmeer',
  service: 'fire',
};

describe('GET /units', () => {
  it('lists the bundled units, then the imported ones', async () => {
    const { server, database } = await createTestServer();
    await saveImportedUnits(database, [UNIT]);

    const response = await server.inject('/units');

    expect(response.json()).toEqual([
      ...BUNDLED_UNITS,
      { ...UNIT, vehicleType: null },
    ]);
  });

  it('omits an imported capcode that is also bundled', async () => {
    const { server, database } = await createTestServer();
    await saveImportedUnits(database, [{ ...UNIT, capcode: '0401998' }]);

    expect((await server.inject('/units')).json()).toEqual(BUNDLED_UNITS);
  });

  it.each([
    [304, 'the same unit', UNIT],
    [200, 'a changed unit', { ...UNIT, unitName: 'Chauffeurs' }],
  ])(
    'answers a known ETag with %i after an import of %s',
    async (expectedStatus, _, unit) => {
      const { server, database } = await createTestServer();
      await saveImportedUnits(database, [UNIT]);
      const { etag } = (await server.inject('/units')).headers;
      await saveImportedUnits(database, [unit]);

      const response = await server.inject({
        url: '/units',
        headers: { 'if-none-match': etag, 'accept-encoding': 'gzip' },
      });

      expect(response.statusCode).toBe(expectedStatus);
    },
  );
});

it('adds an imported unit to the index at the next refresh', async () => {
  const { database } = await createTestDatabase();
  const catalog = createUnitCatalog(database);
  await catalog.refreshTable();
  await saveImportedUnits(database, [UNIT]);

  await catalog.refreshTable();

  expect(catalog.getUnitIndex().get(UNIT.capcode)).toMatchObject(UNIT);
});

it('saves no unit when the database refuses the last of many', async () => {
  const { database, pool } = await createTestDatabase();
  await pool.query(
    `ALTER TABLE imported_units ADD CHECK (capcode < '1002999')`,
  );
  const units = Array.from({ length: 3000 }, (_, index) => ({
    ...UNIT,
    capcode: String(1_000_000 + index),
  }));

  await expect(saveImportedUnits(database, units)).rejects.toThrow('check');

  expect(await listImportedUnits(database)).toEqual([]);
});
