import { SECOND_MS } from '@torenwacht/common/time';
import { Registry } from 'prom-client';
import { createFakeClock } from '../../test/fakeClock';
import { BASE_TIME } from '../../test/incidentStore';
import { createTestServer } from '../../test/testServer';
import { recordSourceStatus } from '../ingest/sourceStatus';

it('reports the age of each source', async () => {
  const metricsRegistry = new Registry();
  const clock = createFakeClock(BASE_TIME);
  const { database } = await createTestServer({ metricsRegistry, clock });
  await recordSourceStatus(database, {
    source: 'receiver',
    lastMessageAt: clock.getCurrentDate(),
  });

  clock.advanceTime(42 * SECOND_MS);

  expect(await metricsRegistry.metrics()).toContain(
    'torenwacht_source_age_seconds{source="receiver"} 42',
  );
});

it('counts requests by route pattern and status', async () => {
  const metricsRegistry = new Registry();
  const { server } = await createTestServer({ metricsRegistry });

  await server.inject('/incidents/first');
  await server.inject('/incidents/second');

  expect(await metricsRegistry.metrics()).toContain(
    'torenwacht_http_request_duration_seconds_count{route="/incidents/:id",status="404"} 2',
  );
});
