import { HOUR_MS, MINUTE_MS } from '@torenwacht/common/time';
import { createFakeClock } from '../../test/fakeClock';
import {
  BASE_TIME,
  buildParsedMessage,
  buildUnrelatedMessages,
  listAllIncidents,
  type MessageOverrides,
} from '../../test/incidentStore';
import { createTestDatabase } from '../../test/testDatabase';
import { findIncident } from './incidentQueries';
import { createIncidentWriter } from './incidentWriter';

const ONE_MILLISECOND_LATER = '2026-01-01T12:00:00.001Z';

async function createTestWriter() {
  const { database } = await createTestDatabase();
  const clock = createFakeClock(BASE_TIME);
  const queueDelivery = jest.fn();
  const writer = createIncidentWriter({
    database,
    clock,
    deliveryQueue: { queueDelivery },
  });
  return {
    database,
    clock,
    queueDelivery,
    storeBatch: (messages: MessageOverrides[]) =>
      writer.storeIncidents(messages.map(buildParsedMessage)),
    getReceivedAt: async (id: string) =>
      (await findIncident(database, id))?.receivedAt,
  };
}

it('stores every field of an incident', async () => {
  const { database, storeBatch } = await createTestWriter();
  const message: MessageOverrides = {
    escalationLevel: 'large',
    gripLevel: 1,
    siteName: "Café 't Hoekje",
    capcodes: ['0400271', '0401998'],
  };

  await storeBatch([message]);

  expect(await listAllIncidents(database)).toEqual([
    buildParsedMessage(message).incident,
  ]);
});

describe('receivedAt', () => {
  it('is the server time', async () => {
    const { clock, storeBatch, getReceivedAt } = await createTestWriter();
    clock.setTime('2026-01-01T12:00:07.250Z');

    await storeBatch([{ id: 'a' }]);

    expect(await getReceivedAt('a')).toBe('2026-01-01T12:00:07.250Z');
  });

  it('increases within a batch', async () => {
    const { storeBatch, getReceivedAt } = await createTestWriter();

    await storeBatch(buildUnrelatedMessages(['a', 'b']));

    expect(await getReceivedAt('b')).toBe(ONE_MILLISECOND_LATER);
  });

  it('increases when the clock goes back', async () => {
    const { clock, storeBatch, getReceivedAt } = await createTestWriter();
    await storeBatch(buildUnrelatedMessages(['a']));
    clock.advanceTime(-HOUR_MS);

    await storeBatch(buildUnrelatedMessages(['b']));

    expect(await getReceivedAt('b')).toBe(ONE_MILLISECOND_LATER);
  });

  it('increases after the newest incident was deleted', async () => {
    const { database, storeBatch, getReceivedAt } = await createTestWriter();
    await storeBatch(buildUnrelatedMessages(['a']));
    await database.deleteFrom('incidents').execute();

    await storeBatch(buildUnrelatedMessages(['b']));

    expect(await getReceivedAt('b')).toBe(ONE_MILLISECOND_LATER);
  });

  it('is assigned again when a merge adds a capcode', async () => {
    const { storeBatch, getReceivedAt } = await createTestWriter();
    await storeBatch([{ id: 'a' }]);

    await storeBatch([{ id: 'b', capcodes: ['0400271'] }]);

    expect(await getReceivedAt('a')).toBe(ONE_MILLISECOND_LATER);
  });
});

describe('a delivery', () => {
  it('is queued once for messages that merge within a batch', async () => {
    const { storeBatch, queueDelivery } = await createTestWriter();

    await storeBatch([
      { id: 'a', capcodes: ['0400271'] },
      { id: 'b', capcodes: ['0400272'] },
    ]);

    expect(queueDelivery.mock.calls.map(call => call.slice(1))).toMatchObject([
      [{ id: 'a', capcodes: ['0400271', '0400272'] }, null],
    ]);
  });

  it('is queued with the previous version after a later merge', async () => {
    const { storeBatch, queueDelivery } = await createTestWriter();
    await storeBatch([{ id: 'a', capcodes: ['0400271'] }]);

    await storeBatch([{ id: 'b', capcodes: ['0400272'] }]);

    expect(queueDelivery.mock.lastCall.slice(1)).toMatchObject([
      { id: 'a', capcodes: ['0400271', '0400272'] },
      { id: 'a', capcodes: ['0400271'] },
    ]);
  });

  it('is not queued for a duplicate', async () => {
    const { storeBatch, queueDelivery } = await createTestWriter();
    await storeBatch([{ id: 'a' }]);

    await storeBatch([{ id: 'b' }]);

    expect(queueDelivery).toHaveBeenCalledTimes(1);
  });

  it('is not queued again for an incident that changes event', async () => {
    const { storeBatch, queueDelivery } = await createTestWriter();
    await storeBatch([{ id: 'a' }, { id: 'c', offsetMs: 160 * MINUTE_MS }]);

    await storeBatch([{ id: 'b', offsetMs: 80 * MINUTE_MS }]);

    const queuedIds = queueDelivery.mock.calls.map(([, { id }]) => id);
    expect(queuedIds).toEqual(['a', 'c', 'b']);
  });

  it('that cannot be queued rolls the incident back', async () => {
    const { database, storeBatch, queueDelivery } = await createTestWriter();
    queueDelivery.mockRejectedValue(new Error('queue failure'));

    await expect(storeBatch([{ id: 'a' }])).rejects.toThrow('queue failure');

    expect(await listAllIncidents(database)).toEqual([]);
  });
});
