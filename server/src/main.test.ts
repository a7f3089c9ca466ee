import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import { registerCleanup } from '../test/cleanup';
import { startTcpProxy } from '../test/tcpProxy';
import { createEmptyTestDatabase, hasBlockedQuery } from '../test/testDatabase';
import { spawnTestServer } from '../test/testServer';
import { waitUntil } from '../test/waitUntil';

async function startTestProcess() {
  const { url, pool } = await createEmptyTestDatabase();
  const serverProcess = await spawnTestServer({ DATABASE_URL: url });
  return { serverProcess, pool };
}

async function occupyPort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  registerCleanup(() => listener.close());
  return (listener.address() as AddressInfo).port;
}

it('migrates an empty database and serves it', async () => {
  const { serverProcess } = await startTestProcess();

  const response = await fetch(`${serverProcess.url}/incidents`);

  expect(await response.text()).toBe('[]');
});

it('serves metrics on the metrics port only', async () => {
  const { serverProcess } = await startTestProcess();

  const metricsResponse = await fetch(`${serverProcess.metricsUrl}/metrics`);
  const apiResponse = await fetch(`${serverProcess.url}/metrics`);

  expect(await metricsResponse.text()).toContain('torenwacht_database_up 1');
  expect(apiResponse.status).toBe(404);
});

it('finishes a request in progress and exits with code 0 on SIGTERM', async () => {
  const { serverProcess, pool } = await startTestProcess();
  const lockingClient = await pool.connect();
  registerCleanup(() => lockingClient.release());
  await lockingClient.query('BEGIN; LOCK TABLE incidents');
  const pendingResponse = fetch(`${serverProcess.url}/incidents`);
  await waitUntil(() => hasBlockedQuery(pool));

  const pendingExitCode = serverProcess.stop('SIGTERM');
  await waitUntil(() => serverProcess.getOutput().includes('Shutting down'));
  await lockingClient.query('COMMIT');

  expect((await pendingResponse).status).toBe(200);
  expect(await pendingExitCode).toBe(0);
});

describe('exits with code 1 and one line', () => {
  it('for invalid configuration', async () => {
    await expect(spawnTestServer({})).rejects.toThrow(
      /code 1: Invalid configuration: DATABASE_URL is required\n$/,
    );
  });

  it('for an unreachable database', async () => {
    const proxy = await startTcpProxy((await createEmptyTestDatabase()).url);
    proxy.disconnect();

    await expect(spawnTestServer({ DATABASE_URL: proxy.url })).rejects.toThrow(
      /code 1: Cannot connect to PostgreSQL at 127\.0\.0\.1:.*DATABASE_URL.*\n$/,
    );
  });

  it('for a port that is in use', async () => {
    const { url } = await createEmptyTestDatabase();
    const port = await occupyPort();

    await expect(
      spawnTestServer({ DATABASE_URL: url, PORT: String(port) }),
    ).rejects.toThrow(/code 1: Cannot listen on port \d+: .*change PORT.*\n$/);
  });
});
