import { HOUR_MS } from '@torenwacht/common/time';
import { createUnitIndex } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { createFakeClock } from '../../../test/fakeClock';
import { formatRssFeed } from '../../../test/ingest/formatRssFeed';
import {
  buildAlarmText,
  getLastMessageAt,
  listStoredTexts,
} from '../../../test/ingest/ingestRequests';
import { createTestDatabase } from '../../../test/testDatabase';
import { createIncidentWriter } from '../../incidents/incidentWriter';
import { createIngestService } from '../ingestService';
import { parseFeed } from './parseFeed';

const NOW = '2026-07-01T12:00:00Z';
/** Amsterdam's wall clock at `NOW`, which some feeds label as UTC. */
const MISLABELLED_DATE = 'Wed, 01 Jul 2026 14:00:00 GMT';

async function ingestItemHourly(item) {
  const { database } = await createTestDatabase();
  const clock = createFakeClock(NOW);
  const deliveryQueue = { queueDelivery: async () => {} };
  const { ingestMessages } = createIngestService({
    database,
    clock,
    incidentWriter: createIncidentWriter({ database, clock, deliveryQueue }),
    getUnitIndex: () => createUnitIndex(BUNDLED_UNITS),
  });
  for (let pollIndex = 0; pollIndex < 4; pollIndex += 1) {
    const feed = await parseFeed(formatRssFeed([item]), clock.getCurrentDate());
    await ingestMessages(feed.messages);
    clock.advanceTime(HOUR_MS);
  }
  return database;
}

it.each([
  ['a correct date', { title: buildAlarmText(), pubDate: NOW }],
  ['a future date', { title: buildAlarmText(), pubDate: MISLABELLED_DATE }],
  [
    'no location or capcode',
    { title: 'P 2 BNN-01 Nacontrole 011532', pubDate: NOW },
  ],
])('stores a repeated item with %s once', async (_case, item) => {
  const database = await ingestItemHourly(item);
  expect(await listStoredTexts(database)).toEqual([item.title]);
});

it('does not count a repeated item with a future date as new traffic', async () => {
  const database = await ingestItemHourly({
    title: 'A2 Oss Rit: 17',
    pubDate: MISLABELLED_DATE,
  });
  expect(await getLastMessageAt(database)).toEqual(new Date(NOW));
});
