import { createRecordingSender } from '../../../dev/push/recordingSender';
import { formatReceiverLine } from '../../../dev/receiver/formatReceiverLine';
import { createLogger } from '../../src/logger';
import { createFakeClock } from '../fakeClock';
import { postLines } from '../ingest/ingestRequests';
import { createTestServer, type TestServerOptions } from '../testServer';
import { buildSubscription, type SubscriptionBody } from './buildSubscription';
import { waitForEmptyQueues } from './waitForEmptyQueues';

export const WINSUM_FIRE =
  'P 2 BNN-02 BR buiten Tammingasingel Winsum Gn 011532';
export const DELFZIJL_FIRE = 'P 1 BNN-03 BR woning Landstraat Delfzijl';

interface MessageOptions {
  capcodes?: string[];
  ageMs?: number;
}

/** Creates a server with a fake clock and, by default, a recording sender. */
export async function createPushTestServer(
  options: Omit<TestServerOptions, 'clock' | 'logger'> = {},
) {
  const sender = createRecordingSender();
  const clock = createFakeClock('2025-06-01T12:00:00Z');
  const logLines: string[] = [];
  const testServer = await createTestServer({
    pushSenders: { ios: sender, android: sender },
    clock,
    logger: createLogger('debug', { write: line => logLines.push(line) }),
    ...options,
  });
  const { server, pool } = testServer;

  async function putSubscription(overrides?: Partial<SubscriptionBody>) {
    const body = buildSubscription(overrides);
    const response = await server.inject().put('/subscription').body(body);
    expect(response.statusCode).toBe(204);
    return body;
  }

  async function ingestMessage(
    text: string,
    { capcodes = [], ageMs = 0 }: MessageOptions = {},
  ) {
    const time = new Date(clock.getCurrentDate().getTime() - ageMs);
    const response = await postLines(server, [
      formatReceiverLine({ time, capcodes, text }),
    ]);
    expect(response.statusCode).toBe(200);
  }

  /** Ingests a message and waits until all of its jobs are finished. */
  async function deliverMessage(text: string, messageOptions?: MessageOptions) {
    await ingestMessage(text, messageOptions);
    await waitForEmptyQueues(pool);
  }

  return {
    ...testServer,
    clock,
    logLines,
    pushes: sender.pushes,
    listPushedTokens: () => sender.pushes.map(push => push.pushToken),
    putSubscription,
    ingestMessage,
    deliverMessage,
    listSubscriptions: () =>
      testServer.database.selectFrom('subscriptions').selectAll().execute(),
    getHealth: async () => (await server.inject('/health')).json(),
  };
}
