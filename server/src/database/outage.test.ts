import { sql } from 'kysely';
import { Registry } from 'prom-client';
import { registerCleanup } from '../../test/cleanup';
import { getIds, storeMessages } from '../../test/incidentStore';
import { startTcpProxy } from '../../test/tcpProxy';
import {
  connectTestDatabase,
  createTestDatabase,
} from '../../test/testDatabase';
import { createTestServer } from '../../test/testServer';
import { waitUntil } from '../../test/waitUntil';
import { createLogger } from '../logger';
import { isDatabaseOutage } from './outage';
import { createPool } from './pool';

async function createProxiedServer() {
  const { url, database: directDatabase } = await createTestDatabase();
  const proxy = await startTcpProxy(url);
  const metricsRegistry = new Registry();
  const testServer = await createTestServer({
    testDatabase: connectTestDatabase(proxy.url),
    metricsRegistry,
  });
  return { ...testServer, proxy, directDatabase, metricsRegistry };
}

it.each(['/incidents', '/incidents?q=brand', '/incidents/a', '/units'])(
  'answers GET %s with 503 during an outage',
  async url => {
    const { server, proxy } = await createProxiedServer();
    await server.inject(url);
    proxy.disconnect();

    const response = await server.inject(url);

    expect(response.statusCode).toBe(503);
    expect(response.headers['retry-after']).toBe('5');
  },
);

it.each(['disconnect', 'pause'] as const)(
  'reports the database as down after a %s',
  async fault => {
    const { server, proxy } = await createProxiedServer();
    registerCleanup(proxy.disconnect);
    proxy[fault]();

    const response = await server.inject('/health');

    expect(response.statusCode).toBe(503);
    expect(response.json().database).toBe('down');
  },
);

it('shows an outage in the metrics', async () => {
  const { proxy, metricsRegistry } = await createProxiedServer();
  proxy.disconnect();

  expect(await metricsRegistry.metrics()).toContain('torenwacht_database_up 0');
});

it('serves what another process stored during an outage', async () => {
  const { server, proxy, directDatabase } = await createProxiedServer();
  await server.inject('/incidents');
  proxy.disconnect();
  await storeMessages(directDatabase, [{ id: 'a' }]);

  proxy.reconnect();
  await waitUntil(
    async () => (await server.inject('/health')).statusCode === 200,
  );

  expect(getIds((await server.inject('/incidents')).json())).toEqual(['a']);
});

it('classifies a connection lost inside a transaction as an outage', async () => {
  const { database, proxy } = await createProxiedServer();

  const isOutage = await database
    .transaction()
    .execute(async transaction => {
      proxy.disconnect();
      await sql`SELECT 1`.execute(transaction);
    })
    .catch(isDatabaseOutage);

  expect(isOutage).toBe(true);
});

it('classifies a query that exceeds its timeout as an outage', async () => {
  const { url } = await createTestDatabase();
  const pool = createPool(url, createLogger('silent'), 200);
  registerCleanup(() => pool.end());

  const query = pool.query('SELECT pg_sleep(600)');

  expect(await query.catch(isDatabaseOutage)).toBe(true);
});

it.each([
  ['an invalid query', 'SELECT missing_column'],
  ['a full disk', 'DO $$ BEGIN RAISE disk_full; END $$'],
])('does not classify %s as an outage', async (_, statement) => {
  const { pool } = await createTestDatabase();

  expect(await pool.query(statement).catch(isDatabaseOutage)).toBe(false);
});
