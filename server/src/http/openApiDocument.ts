import path from 'node:path';
import { Pool } from 'pg';
import { systemClock } from '../clock';
import { loadConfig } from '../config';
import { assembleServer } from '../createServer';
import { createLogger } from '../logger';

export const OPEN_API_FILE = path.resolve(
  __dirname,
  '../../../docs/openapi.json',
);

/** Describes the routes of a server that neither connects nor listens. */
export async function buildOpenApiDocument(): Promise<object> {
  const { server } = await assembleServer({
    pool: new Pool(),
    pushSenders: {},
    clock: systemClock,
    config: loadConfig({
      DATABASE_URL: 'postgres://localhost/unused',
      INGEST_TOKEN: crypto.randomUUID(),
    }),
    logger: createLogger('silent'),
  });
  await server.ready();
  const document = server.swagger();
  await server.close();
  return document;
}
