import { createMockEnvironment } from '../../../dev/push/mockEnvironment';
import { formatReceiverLine } from '../../../dev/receiver/formatReceiverLine';
import { BATCH_SIZE } from '../../src/push/delivery';
import { JOB_CONCURRENCY } from '../../src/push/pushService';
import { registerCleanup } from '../cleanup';
import { INGEST_HEADERS } from '../ingest/ingestRequests';
import { GRONINGEN_FIRE } from '../push/seedSubscriptions';
import { startTestProvider, type TestProvider } from '../push/testProviders';
import type { ServerProcess } from '../serverProcess';
import { createTestDatabase } from '../testDatabase';
import { spawnTestServer } from '../testServer';

/** The most pushes that one process has in flight for one platform. */
export const ACTIVE_PUSH_COUNT = JOB_CONCURRENCY * BATCH_SIZE;
export const SUBSCRIBER_COUNT = 4 * ACTIVE_PUSH_COUNT;
export const RECOVERY_TIMEOUT_MS = 45_000;

jest.setTimeout(120_000);

/** Starts a database and both mock providers for real server processes. */
export async function createPushCluster() {
  const { url, pool, database } = await createTestDatabase();
  const apns = await startTestProvider('ios');
  const fcm = await startTestProvider('android');
  const { variables, removeFiles } = createMockEnvironment(apns.credentials, {
    apnsUrl: apns.url,
    fcmUrl: fcm.url,
  });
  registerCleanup(removeFiles);

  function spawnServer(overrides: Record<string, string> = {}) {
    return spawnTestServer({ DATABASE_URL: url, ...variables, ...overrides });
  }

  return { databaseUrl: url, pool, database, apns, fcm, spawnServer };
}

export async function ingestFire(server: ServerProcess) {
  const response = await fetch(`${server.url}/ingest`, {
    method: 'POST',
    headers: INGEST_HEADERS,
    body: formatReceiverLine({
      time: new Date(),
      capcodes: [],
      text: GRONINGEN_FIRE,
    }),
  });
  expect(await response.json()).toMatchObject({ messageCount: 1 });
}

export async function getHealth(server: ServerProcess) {
  return (await fetch(`${server.url}/health`)).json();
}

export function countReachedTokens({ pushes }: TestProvider) {
  return new Set(pushes.map(push => push.pushToken)).size;
}

/** Calls `interrupt` while `provider` handles a request in mid fan-out. */
export function interruptFanOut<Result>(
  provider: TestProvider,
  interrupt: () => Result,
) {
  return new Promise<Result>(resolve => {
    provider.selectFault = () => {
      if (provider.pushes.length === SUBSCRIBER_COUNT / 2) {
        resolve(interrupt());
      }
      return undefined;
    };
  });
}
