import { SECOND_MS } from '@torenwacht/common/time';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';
import { getErrorMessage } from '../../server/src/errorMessage';

/** Only a database with this comment is written to or dropped. */
const OWNERSHIP_COMMENT = 'Created by "npm run dev" for sample data';
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

export interface DevDatabase {
  name: string;
  url: string;
  /** PostgreSQL's object id, which differs after the database is recreated. */
  id: string;
}

interface CatalogEntry {
  id: string;
  isOwned: boolean;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1)) || 'torenwacht';
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function connectToCluster(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${getErrorMessage(error)}. Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/torenwacht.`,
      { cause: error },
    );
  }
}

async function findDatabase(
  client: Client,
  name: string,
): Promise<CatalogEntry | undefined> {
  const { rows } = await client.query<CatalogEntry>(
    `SELECT oid::text AS id,
            shobj_description(oid, 'pg_database') IS NOT DISTINCT FROM $2 AS "isOwned"
       FROM pg_database WHERE datname = $1`,
    [name, OWNERSHIP_COMMENT],
  );
  return rows[0];
}

async function createOwnedDatabase(
  client: Client,
  name: string,
): Promise<void> {
  const identifier = escapeIdentifier(name);
  try {
    await client.query(
      `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    throw new Error(
      `Cannot create database ${name}: ${getErrorMessage(error)}. Set DATABASE_URL to a role with CREATEDB.`,
      { cause: error },
    );
  }
  await client.query(
    `COMMENT ON DATABASE ${identifier} IS ${escapeLiteral(OWNERSHIP_COMMENT)}`,
  );
}

async function dropDatabase(client: Client, name: string): Promise<void> {
  try {
    await client.query(`DROP DATABASE ${escapeIdentifier(name)}`);
  } catch (error) {
    throw new Error(
      `Cannot drop the previous replay: ${getErrorMessage(error)}. Stop the process that uses it.`,
      { cause: error },
    );
  }
}

async function ensureOwnedDatabase(
  client: Client,
  databaseUrl: string,
  name: string,
): Promise<DevDatabase> {
  if (!(await findDatabase(client, name))) {
    await createOwnedDatabase(client, name);
  }
  const entry = await findDatabase(client, name);
  if (!entry?.isOwned) {
    throw new Error(
      `Database ${name} was not created by "npm run dev". Set DATABASE_URL to an unused database name.`,
    );
  }
  return { name, id: entry.id, url: replaceDatabaseName(databaseUrl, name) };
}

/**
 * Returns the database of `databaseUrl`, creating it when it is missing. When
 * something else created it, NAME_dev is used instead.
 */
export async function prepareSampleDatabase(
  databaseUrl: string,
): Promise<DevDatabase> {
  const client = await connectToCluster(databaseUrl);
  try {
    const baseName = getDatabaseName(databaseUrl);
    const entry = await findDatabase(client, baseName);
    const name = entry && !entry.isOwned ? `${baseName}_dev` : baseName;
    return await ensureOwnedDatabase(client, databaseUrl, name);
  } finally {
    await client.end();
  }
}

/** Returns an empty database NAME_replay beside the one of `databaseUrl`. */
export async function prepareReplayDatabase(
  databaseUrl: string,
): Promise<DevDatabase> {
  const client = await connectToCluster(databaseUrl);
  try {
    const name = `${getDatabaseName(databaseUrl)}_replay`;
    if ((await findDatabase(client, name))?.isOwned) {
      await dropDatabase(client, name);
    }
    return await ensureOwnedDatabase(client, databaseUrl, name);
  } finally {
    await client.end();
  }
}
