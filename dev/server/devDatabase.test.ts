import { connectTestDatabase } from '../../server/test/testDatabase';
import { prepareReplayDatabase, prepareSampleDatabase } from './devDatabase';
import { createForeignDatabase, runQuery } from './foreignDatabase';

describe('prepareSampleDatabase', () => {
  it('creates a missing database', async () => {
    const { name, unusedUrl } = await createForeignDatabase();

    const { url } = await prepareSampleDatabase(unusedUrl);

    const { rows } = await runQuery(url, 'SELECT current_database() AS name');
    expect(rows).toEqual([{ name: `${name}_new` }]);
  });

  it('keeps the database of an earlier run', async () => {
    const { unusedUrl } = await createForeignDatabase();
    const database = await prepareSampleDatabase(unusedUrl);

    expect(await prepareSampleDatabase(unusedUrl)).toEqual(database);
  });

  it('uses NAME_dev when something else created the database', async () => {
    const { url, name } = await createForeignDatabase();

    const database = await prepareSampleDatabase(url);

    expect(database.url).toBe(url.replace(name, `${name}_dev`));
  });

  it('names DATABASE_URL when PostgreSQL refuses the connection', async () => {
    const url = new URL((await createForeignDatabase()).url);
    url.username = 'unknown_role';

    await expect(prepareSampleDatabase(url.href)).rejects.toThrow(
      /^Cannot connect to PostgreSQL at .*set DATABASE_URL.*$/,
    );
  });
});

describe('prepareReplayDatabase', () => {
  it('drops the data of the previous replay', async () => {
    const { url } = await createForeignDatabase();
    const previousDatabase = await prepareReplayDatabase(url);
    await runQuery(previousDatabase.url, 'CREATE TABLE previous_replay ()');

    const database = await prepareReplayDatabase(url);

    await expect(
      runQuery(database.url, 'SELECT FROM previous_replay'),
    ).rejects.toThrow('does not exist');
  });

  it('asks to stop a replay that is still running', async () => {
    const { url } = await createForeignDatabase();
    const { pool } = connectTestDatabase(
      (await prepareReplayDatabase(url)).url,
    );
    await pool.query('SELECT 1');

    await expect(prepareReplayDatabase(url)).rejects.toThrow(
      'Stop the process that uses it',
    );
  });

  it('refuses to drop a database that something else created', async () => {
    const { url, name } = await createForeignDatabase();
    await runQuery(url, `CREATE DATABASE ${name}_replay TEMPLATE template0`);

    await expect(prepareReplayDatabase(url)).rejects.toThrow(
      `Database ${name}_replay was not created by "npm run dev"`,
    );
  });
});
