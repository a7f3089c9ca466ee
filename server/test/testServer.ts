import type { FastifyInstance } from 'fastify';
import { DEV_INGEST_TOKEN } from '../../dev/credentials';
import { systemClock } from '../src/clock';
import { loadConfig } from '../src/config';
import { createServer, type ServerOptions } from '../src/createServer';
import type { Environment } from '../src/environment';
import { createLogger } from '../src/logger';
import { registerCleanup } from './cleanup';
import { spawnServerProcess, type ServerProcess } from './serverProcess';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export interface TestServerOptions extends Partial<
  Omit<ServerOptions, 'pool' | 'config'>
> {
  environment?: Environment;
  /** A new database by default. */
  testDatabase?: TestDatabase;
}

export interface TestServer extends TestDatabase {
  server: FastifyInstance;
}

/** Creates a ready server that is closed after the current test. */
export async function createTestServer({
  environment,
  testDatabase,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const { url, pool, database } = testDatabase ?? (await createTestDatabase());
  const server = await createServer({
    pool,
    pushSenders: {},
    clock: systemClock,
    logger: createLogger('silent'),
    config: loadConfig({
      DATABASE_URL: url,
      INGEST_TOKEN: DEV_INGEST_TOKEN,
      ...environment,
    }),
    ...overrides,
  });
  registerCleanup(() => server.close());
  await server.ready();
  return { server, url, pool, database };
}

/** Spawns a server process that is killed after the current test. */
export async function spawnTestServer(
  environment: Environment,
): Promise<ServerProcess> {
  const serverProcess = await spawnServerProcess(environment);
  registerCleanup(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}
