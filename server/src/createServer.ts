import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import type { Clock } from './clock';
import type { Config } from './config';
import { createDatabase } from './database/database';
import { createHttpServer } from './http/createHttpServer';
import { incidentRoutes } from './incidents/incidentRoutes';
import type { PushSenders } from './push/pushSender';

export interface ServerOptions {
  /** Connects to a migrated database. The caller ends it. */
  pool: Pool;
  pushSenders: PushSenders;
  clock: Clock;
  config: Config;
  logger: Logger;
  metricsRegistry?: Registry;
}

/** Builds the API. Its background work runs from `ready()` until `close()`. */
export async function createServer({
  pool,
  config,
  logger,
}: ServerOptions): Promise<FastifyInstance> {
  const database = createDatabase(pool);
  const server = await createHttpServer(config, logger);
  await server.register(incidentRoutes, { database });
  return server;
}
