import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { formatReceiverLine } from '../../../dev/receiver/formatReceiverLine';
import { listAllIncidents } from '../../test/incidentStore';
import { postLines } from '../../test/ingest/ingestRequests';
import { createTestDatabase } from '../../test/testDatabase';
import { createTestServer } from '../../test/testServer';
import { waitUntil } from '../../test/waitUntil';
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

it('lets the parser of a running server use an imported unit', async () => {
  const { server, database } = await createTestServer();
  const capcode = '0499001';
  let messageCount = 0;
  async function ingestAndGetService() {
    const text = `Melding ${++messageCount} Tammingasingel Winsum Gr`;
    await postLines(server, [
      formatReceiverLine({ time: new Date(), capcodes: [capcode], text }),
    ]);
    return (await listAllIncidents(database))[0].service;
  }
  expect(await ingestAndGetService()).toBe('unknown');

  await saveImportedUnits(database, [{ ...UNIT, capcode, service: 'police' }]);

  await waitUntil(async () => (await ingestAndGetService()) === 'police');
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
