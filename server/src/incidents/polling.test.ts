import type { Incident } from '@torenwacht/common/incident';
import { MINUTE_MS } from '@torenwacht/common/time';
import type { FastifyInstance } from 'fastify';
import { EventEmitter, once } from 'node:events';
import {
  buildParsedMessage,
  buildUnrelatedMessages,
  getIds,
  storeMessages,
} from '../../test/incidentStore';
import { connectTestDatabase, hasBlockedQuery } from '../../test/testDatabase';
import { createTestServer } from '../../test/testServer';
import { waitUntil } from '../../test/waitUntil';
import { systemClock } from '../clock';
import { createIncidentWriter } from './incidentWriter';

/** Polls as the app does: `since` is the newest `receivedAt` so far. */
function createPoller() {
  const receivedIds: string[] = [];
  let since = new Date(0).toISOString();

  async function pollServer(server: FastifyInstance) {
    const response = await server.inject(`/incidents?limit=500&since=${since}`);
    const incidents = response.json<Incident[]>();
    receivedIds.push(...getIds(incidents).reverse());
    since = incidents[0]?.receivedAt ?? since;
  }

  return { receivedIds, pollServer };
}

it('delivers each incident once with two servers and writers whose clocks differ', async () => {
  const first = await createTestServer();
  const second = await createTestServer({
    testDatabase: connectTestDatabase(first.url),
  });
  const writers = [-10, 0, 0, 10].map((offsetMinutes, writerIndex) => ({
    database: writerIndex % 2 === 0 ? first.database : second.database,
    clock: {
      getCurrentDate: () => new Date(Date.now() + offsetMinutes * MINUTE_MS),
    },
    ids: Array.from({ length: 40 }, (_, index) => `${writerIndex}-${index}`),
  }));
  const { receivedIds, pollServer } = createPoller();

  let isWriting = true;
  const writing = Promise.all(
    writers.map(async ({ database, clock, ids }) => {
      for (const message of buildUnrelatedMessages(ids)) {
        await storeMessages(database, [message], clock);
      }
    }),
  ).finally(() => (isWriting = false));
  while (isWriting) {
    await pollServer(first.server);
    await pollServer(second.server);
  }
  await writing;
  await pollServer(first.server);

  const expectedIds = writers.flatMap(({ ids }) => ids);
  expect(receivedIds.toSorted()).toEqual(expectedIds.toSorted());
});

it('delivers an incident whose transaction commits late', async () => {
  const { server, database, pool } = await createTestServer();
  const { receivedIds, pollServer } = createPoller();
  const signals = new EventEmitter();
  const slowWriter = createIncidentWriter({
    database,
    clock: systemClock,
    deliveryQueue: {
      async queueDelivery() {
        signals.emit('written');
        await once(signals, 'commit');
      },
    },
  });

  const slowWrite = slowWriter.storeIncidents([
    buildParsedMessage({ id: 'slow' }),
  ]);
  await once(signals, 'written');
  const fastWrite = storeMessages(database, buildUnrelatedMessages(['fast']));
  await waitUntil(() => hasBlockedQuery(pool));
  await pollServer(server);
  signals.emit('commit');
  await Promise.all([slowWrite, fastWrite]);
  await pollServer(server);

  expect(receivedIds).toEqual(['slow', 'fast']);
});

it('delivers an incident again after a merge', async () => {
  const { server, database } = await createTestServer();
  const { receivedIds, pollServer } = createPoller();
  await storeMessages(database, [{ id: 'first' }]);
  await pollServer(server);

  await storeMessages(database, [{ id: 'second', capcodes: ['0400271'] }]);
  await pollServer(server);

  expect(receivedIds).toEqual(['first', 'first']);
});

it('stops serving an incident that was deleted with SQL', async () => {
  const { server, database, pool } = await createTestServer();
  await storeMessages(database, buildUnrelatedMessages(['a', 'b']));
  await server.inject('/incidents');

  await pool.query("DELETE FROM incidents WHERE id = 'a'");

  expect(getIds((await server.inject('/incidents')).json())).toEqual(['b']);
});
