import { HOUR_MS } from '@torenwacht/common/time';
import { registerCleanup } from '../../../test/cleanup';
import { createFakeClock } from '../../../test/fakeClock';
import { formatRssFeed } from '../../../test/ingest/formatRssFeed';
import { startHttpStub } from '../../../test/ingest/httpStub';
import {
  buildAlarmText,
  formatAlarmLine,
  getLastMessageAt,
  listStoredIncidents,
  listStoredTexts,
  postLines,
} from '../../../test/ingest/ingestRequests';
import { createTestServer } from '../../../test/testServer';
import { waitUntil } from '../../../test/waitUntil';
import { createLogger } from '../../logger';
import { createFeedPoller, getPollDelayMs } from './feedPoller';

const NOW = '2026-07-01T12:00:00.000Z';
const TEXT = buildAlarmText();
const FEED = formatRssFeed([{ title: TEXT, pubDate: NOW }]);
const LAST_MODIFIED = 'Wed, 01 Jul 2026 12:00:00 GMT';
const FEED_RESPONSE = {
  body: FEED,
  headers: { etag: '"v1"', 'last-modified': LAST_MODIFIED },
};

describe('polling', () => {
  async function startPoller(
    getResponse,
    { ingestMessages = jest.fn(), timeoutMs = HOUR_MS } = {},
  ) {
    const { url, requests } = await startHttpStub(getResponse);
    const logLines = [];
    const poller = createFeedPoller({
      feedUrl: url,
      ingestService: { ingestMessages },
      clock: createFakeClock(NOW),
      logger: createLogger('warn', { write: line => logLines.push(line) }),
      intervalMs: 5,
      timeoutMs,
    });
    registerCleanup(poller.stop);
    poller.start();
    return { poller, requests, ingestMessages, logLines };
  }

  it('sends the validators of the last 200 response', async () => {
    const { requests } = await startPoller((_request, index) =>
      index === 0 ? FEED_RESPONSE : { statusCode: 304 },
    );

    await waitUntil(() => requests.length >= 3);

    expect(requests[2].headers).toMatchObject({
      'if-none-match': '"v1"',
      'if-modified-since': LAST_MODIFIED,
    });
  });

  it('requests the whole feed again after a failed commit', async () => {
    const { requests } = await startPoller(() => FEED_RESPONSE, {
      ingestMessages: jest.fn().mockRejectedValue(new Error('no database')),
    });

    await waitUntil(() => requests.length >= 2);

    expect(requests[1].headers).not.toHaveProperty('if-none-match');
  });

  it.each([
    ['an error status', { statusCode: 500, body: formatRssFeed([]) }],
    ['a page that is not a feed', { body: '<html>' }],
    ['a response over 2 MB', { body: formatRssFeed([]).padEnd(3_000_000) }],
    ['a timeout', null],
  ])('resumes after %s', async (_case, failure) => {
    const { ingestMessages } = await startPoller(
      (_request, index) => (index === 0 ? failure : FEED_RESPONSE),
      { timeoutMs: 1000 },
    );

    await waitUntil(() => ingestMessages.mock.calls.length > 0);

    expect(ingestMessages.mock.calls[0][0]).toMatchObject([{ text: TEXT }]);
  });

  it('logs the cause of a failed request', async () => {
    const { logLines } = await startPoller(() => ({
      statusCode: 302,
      headers: { location: '/' },
    }));

    await waitUntil(() => logLines.length > 0);

    expect(logLines[0]).toContain('fetch failed: redirect count exceeded');
  });

  it('stops while a request is unanswered', async () => {
    const { poller, requests } = await startPoller(() => null);
    await waitUntil(() => requests.length === 1);

    await expect(poller.stop()).resolves.toBeUndefined();
  });

  it.each([
    [0, 30_000],
    [1, 60_000],
    [3, 240_000],
    [2000, 300_000],
  ])('after %i failures waits %i ms', (failureCount, expectedMs) => {
    expect(getPollDelayMs(30_000, failureCount)).toBe(expectedMs);
  });
});

describe('a server with RSS_FEED_URL', () => {
  async function createFeedServer() {
    const { url } = await startHttpStub(() => FEED_RESPONSE);
    const clock = createFakeClock(NOW);
    const { server, database } = await createTestServer({
      clock,
      environment: { RSS_FEED_URL: url },
    });
    await waitUntil(async () => (await getLastMessageAt(database)) !== null);
    return { server, database, clock };
  }

  it('stores the items of the feed', async () => {
    const { database } = await createFeedServer();
    expect(await listStoredTexts(database)).toEqual([TEXT]);
  });

  it("merges the receiver's copy of an item", async () => {
    const { server, database } = await createFeedServer();

    await postLines(server, [
      formatAlarmLine(TEXT, new Date('2026-07-01T11:50:00Z')),
    ]);

    expect(await listStoredIncidents(database)).toMatchObject([
      { capcodes: ['0401531'] },
    ]);
  });

  it('reports a stalled feed as an outage', async () => {
    const { server, clock } = await createFeedServer();
    clock.advanceTime(HOUR_MS);

    const response = await server.inject('/health');

    expect(response.json()).toMatchObject({
      reception: 'down',
      lastMessageAt: NOW,
    });
  });
});
