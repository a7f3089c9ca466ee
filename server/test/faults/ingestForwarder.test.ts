import { listSpooledLines, spawnForwarder } from '../ingest/forwarderProcess';
import {
  buildAlarmTexts,
  formatAlarmLine,
  listStoredTexts,
} from '../ingest/ingestRequests';
import { startTcpProxy } from '../tcpProxy';
import { createTemporaryDirectory } from '../temporaryFile';
import { createTestDatabase } from '../testDatabase';
import { spawnTestServer } from '../testServer';
import { waitUntil } from '../waitUntil';

const TEXTS = buildAlarmTexts(6);
const LINES = TEXTS.map(text => formatAlarmLine(text));

async function startForwarder(ingestUrl, overrides = {}) {
  const spoolDirectory = await createTemporaryDirectory();
  const environment = {
    INGEST_URL: ingestUrl,
    SPOOL_DIRECTORY: spoolDirectory,
  };
  return {
    ...spawnForwarder({ ...environment, ...overrides }),
    spoolDirectory,
    environment,
  };
}

function waitUntilStored(database, count) {
  return waitUntil(
    async () => (await listStoredTexts(database)).length >= count,
  );
}

async function getDatabaseState(server) {
  const response = await fetch(`${server.url}/health`);
  return (await response.json()).database;
}

it('loses no line while the server is killed and restarted', async () => {
  const { url, database } = await createTestDatabase();
  const server = await spawnTestServer({ DATABASE_URL: url });
  const forwarder = await startForwarder(server.url);
  forwarder.writeLines(LINES.slice(0, 2));
  await waitUntilStored(database, 2);

  await server.stop('SIGKILL');
  forwarder.writeLines(LINES.slice(2));
  await waitUntil(() => forwarder.getOutput().includes('unreachable'));
  await spawnTestServer({ DATABASE_URL: url, PORT: new URL(server.url).port });

  expect(await forwarder.endInput()).toBe(0);
  expect(await listStoredTexts(database)).toEqual(TEXTS);
});

it('loses no line when the forwarder is killed during an outage', async () => {
  const { url, database } = await createTestDatabase();
  const server = await spawnTestServer({ DATABASE_URL: url });
  const network = await startTcpProxy(server.url);
  const forwarder = await startForwarder(network.url);
  network.disconnect();
  forwarder.writeLines(LINES.slice(0, 4));
  await waitUntil(
    async () => (await listSpooledLines(forwarder.spoolDirectory)).length === 4,
  );

  await forwarder.killProcess();
  network.reconnect();
  const restartedForwarder = spawnForwarder(forwarder.environment);
  restartedForwarder.writeLines(LINES.slice(4));

  expect(await restartedForwarder.endInput()).toBe(0);
  expect(await listStoredTexts(database)).toEqual(TEXTS);
});

it('sends the lines of a run with a wrong token once it is corrected', async () => {
  const { url, database } = await createTestDatabase();
  const server = await spawnTestServer({ DATABASE_URL: url });
  const forwarder = await startForwarder(server.url, { INGEST_TOKEN: 'wrong' });
  forwarder.writeLines(LINES);
  expect(await forwarder.endInput()).toBe(1);
  expect(forwarder.getOutput()).toContain('INGEST_TOKEN differs');

  expect(await spawnForwarder(forwarder.environment).endInput()).toBe(0);
  expect(await listStoredTexts(database)).toEqual(TEXTS);
});

it('reports a cut database connection and loses no line across it', async () => {
  const { url, database } = await createTestDatabase();
  const databaseProxy = await startTcpProxy(url);
  const server = await spawnTestServer({ DATABASE_URL: databaseProxy.url });
  const forwarder = await startForwarder(server.url);
  forwarder.writeLines(LINES.slice(0, 2));
  await waitUntilStored(database, 2);

  databaseProxy.disconnect();
  forwarder.writeLines(LINES.slice(2));
  await waitUntil(() => forwarder.getOutput().includes('status 503'));
  expect(await getDatabaseState(server)).toBe('down');
  databaseProxy.reconnect();

  expect(await forwarder.endInput()).toBe(0);
  expect(await getDatabaseState(server)).toBe('up');
  expect(await listStoredTexts(database)).toEqual(TEXTS);
});
