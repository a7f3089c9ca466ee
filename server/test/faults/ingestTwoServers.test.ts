import { splitIntoChunks } from '../../src/splitIntoChunks';
import {
  buildAlarmTexts,
  formatAlarmLine,
  INGEST_HEADERS,
} from '../ingest/ingestRequests';
import { createTestDatabase } from '../testDatabase';
import { spawnTestServer } from '../testServer';

async function startServer(databaseUrl) {
  const server = await spawnTestServer({
    DATABASE_URL: databaseUrl,
    RATE_LIMIT_PER_MINUTE: '1000000',
  });
  return server.url;
}

async function postEachText(serverUrl, texts, time) {
  for (const text of texts) {
    const response = await fetch(`${serverUrl}/ingest`, {
      method: 'POST',
      headers: INGEST_HEADERS,
      body: formatAlarmLine(text, time),
    });
    expect(await response.json()).toMatchObject({ messageCount: 1 });
  }
}

/** Polls the servers in turn, with one last poll after `isFinished`. */
async function pollTexts(serverUrls, isFinished) {
  const texts = [];
  let since = new Date(0).toISOString();
  let isLastPoll = false;
  for (let pollIndex = 0; !isLastPoll; pollIndex += 1) {
    isLastPoll = isFinished();
    const serverUrl = serverUrls[pollIndex % serverUrls.length];
    const response = await fetch(
      `${serverUrl}/incidents?limit=500&since=${since}`,
    );
    const incidents = await response.json();
    texts.push(...incidents.map(incident => incident.rawText));
    since = incidents[0]?.receivedAt ?? since;
  }
  return texts.sort();
}

it('gives every poller each incident once while two servers ingest the same lines', async () => {
  const { url } = await createTestDatabase();
  const serverUrls = await Promise.all([startServer(url), startServer(url)]);
  const texts = buildAlarmTexts(120).sort();
  const time = new Date();
  let isFinished = false;

  const posting = Promise.all(
    splitIntoChunks(texts, 40).flatMap(chunk => [
      postEachText(serverUrls[0], chunk, time),
      postEachText(serverUrls[1], chunk.toReversed(), time),
    ]),
  ).finally(() => (isFinished = true));
  const polling = Promise.all(
    [[serverUrls[0]], [serverUrls[1]], serverUrls].map(urls =>
      pollTexts(urls, () => isFinished),
    ),
  );
  const [polledTexts] = await Promise.all([polling, posting]);

  expect(polledTexts).toEqual([texts, texts, texts]);
});
