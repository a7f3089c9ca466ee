import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { DEV_DATABASE_URL } from '../../dev/credentials';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeAdminStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}. Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `torenwacht_test_${randomBytes(8).toString('hex')}`;
  await executeAdminStatement(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return {
    url: getDatabaseUrl(name),
    drop: () => executeAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
