import { MINUTE_MS } from '@torenwacht/common/time';
import { createRecordingSender } from '../../../dev/push/recordingSender';
import { createFakeClock } from '../../test/fakeClock';
import { BASE_TIME } from '../../test/incidentStore';
import { createTestServer } from '../../test/testServer';
import { recordSourceStatus } from '../ingest/sourceStatus';

it('reports no reception before the first message', async () => {
  const { server } = await createTestServer();

  const response = await server.inject('/health');

  expect(response.statusCode).toBe(200);
  expect(response.json()).toEqual({
    database: 'up',
    lastMessageAt: null,
    reception: 'down',
    pushPlatforms: [],
    failingPushPlatforms: [],
    sources: [],
  });
});

it('reports the newest message of any source', async () => {
  const { server, database } = await createTestServer();
  await recordSourceStatus(database, {
    source: 'feed',
    lastMessageAt: new Date('2025-12-31T12:00:00Z'),
  });
  await recordSourceStatus(database, {
    source: 'receiver',
    lastMessageAt: new Date(BASE_TIME),
  });

  const response = await server.inject('/health');

  expect(response.json().lastMessageAt).toBe(BASE_TIME);
});

it.each([
  ['up', 15, undefined],
  ['down', 16, undefined],
  ['up', 16, '360'],
])(
  'reports reception as %s after %i minutes when RECEPTION_TIMEOUT_MINUTES is %s',
  async (expectedState, ageMinutes, RECEPTION_TIMEOUT_MINUTES) => {
    const clock = createFakeClock(BASE_TIME);
    const { server, database } = await createTestServer({
      clock,
      environment: { RECEPTION_TIMEOUT_MINUTES },
    });
    await recordSourceStatus(database, {
      source: 'receiver',
      lastMessageAt: clock.getCurrentDate(),
    });
    clock.advanceTime(ageMinutes * MINUTE_MS);

    const response = await server.inject('/health');

    expect(response.json().reception).toBe(expectedState);
  },
);

it('lists the platforms that have a sender', async () => {
  const { server } = await createTestServer({
    pushSenders: { android: createRecordingSender() },
  });

  const response = await server.inject('/health');

  expect(response.json().pushPlatforms).toEqual(['android']);
});
