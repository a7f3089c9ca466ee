import { Client, type QueryResult } from 'pg';
import { registerCleanup } from '../../server/test/cleanup';
import { createTemporaryDatabase } from '../../server/test/temporaryDatabase';

interface ForeignDatabase {
  name: string;
  url: string;
  /** Names a database that does not exist yet. */
  unusedUrl: string;
}

export async function runQuery(
  databaseUrl: string,
  statement: string,
): Promise<QueryResult> {
  const client = new Client(databaseUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/**
 * For tests: creates a database that the dev command does not own. After the test
 * it is dropped, with the databases that the command derives from its name.
 */
export async function createForeignDatabase(): Promise<ForeignDatabase> {
  const { url, drop } = await createTemporaryDatabase();
  const name = new URL(url).pathname.slice(1);
  registerCleanup(drop);
  for (const suffix of ['new', 'new_replay', 'dev', 'replay']) {
    registerCleanup(() =>
      runQuery(url, `DROP DATABASE IF EXISTS ${name}_${suffix} WITH (FORCE)`),
    );
  }
  return { url, name, unusedUrl: url.replace(name, `${name}_new`) };
}
