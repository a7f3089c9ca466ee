import { incidentSchema } from '@torenwacht/common/incident';
import type { Pool } from 'pg';
import * as v from 'valibot';
import { createFakeClock } from '../../test/fakeClock';
import { BASE_TIME } from '../../test/incidentStore';
import {
  SAMPLE_INCIDENT,
  SAMPLE_ROWS_BY_MIGRATION,
} from '../../test/migrationSamples';
import {
  connectTestDatabase,
  createEmptyTestDatabase,
} from '../../test/testDatabase';
import { createTestServer } from '../../test/testServer';
import { migrateDatabase, MIGRATIONS } from './migrate';

const MIGRATION_NAMES = Object.keys(MIGRATIONS);

/** Migrates up to `lastName`, adding each migration's sample rows after it. */
async function createOldDatabase(lastName: string) {
  const testDatabase = await createEmptyTestDatabase();
  const migrations: typeof MIGRATIONS = {};
  const tableNames: string[] = [];
  for (const name of MIGRATION_NAMES.filter(other => other <= lastName)) {
    migrations[name] = MIGRATIONS[name];
    await migrateDatabase(testDatabase.pool, migrations);
    for (const [table, row] of Object.entries(SAMPLE_ROWS_BY_MIGRATION[name])) {
      const columns = Object.keys(row).join();
      await testDatabase.pool.query(
        `INSERT INTO ${table} (${columns})
         SELECT ${columns} FROM json_populate_record(null::${table}, $1)`,
        [row],
      );
      tableNames.push(table);
    }
  }
  return { testDatabase, tableNames };
}

function readTables(pool: Pool, tableNames: string[]) {
  return Promise.all(
    tableNames.map(async name => (await pool.query(`TABLE ${name}`)).rows),
  );
}

it('applies each migration once when several processes start together', async () => {
  const { url, pool } = await createEmptyTestDatabase();

  await Promise.all(
    Array.from({ length: 4 }, () =>
      migrateDatabase(connectTestDatabase(url).pool),
    ),
  );

  const { rows } = await pool.query('TABLE kysely_migration ORDER BY name');
  expect(rows.map(({ name }) => name)).toEqual(MIGRATION_NAMES);
});

it('has sample rows for every migration', () => {
  expect(Object.keys(SAMPLE_ROWS_BY_MIGRATION)).toEqual(MIGRATION_NAMES);
});

describe.each(MIGRATION_NAMES)('an upgrade from %s', name => {
  it('keeps every stored value', async () => {
    const { testDatabase, tableNames } = await createOldDatabase(name);
    const { pool } = testDatabase;
    const expectedTables = await readTables(pool, tableNames);

    await migrateDatabase(pool);

    expect(await readTables(pool, tableNames)).toMatchObject(expectedTables);
  });

  it('keeps the incident whole and searchable', async () => {
    const { testDatabase } = await createOldDatabase(name);

    await migrateDatabase(testDatabase.pool);

    const clock = createFakeClock(BASE_TIME);
    const { server } = await createTestServer({ testDatabase, clock });
    const response = await server.inject('/incidents?q=br+haren');
    expect(response.json()).toEqual([v.parse(incidentSchema, SAMPLE_INCIDENT)]);
  });
});
