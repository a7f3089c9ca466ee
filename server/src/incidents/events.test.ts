import { MINUTE_MS } from '@torenwacht/common/time';
import { formatReceiverLine } from '../../../dev/receiver/formatReceiverLine';
import {
  BASE_TIME,
  getIds,
  listAllIncidents,
  storeMessages,
  type MessageOverrides,
} from '../../test/incidentStore';
import { postLines } from '../../test/ingest/ingestRequests';
import { createTestDatabase } from '../../test/testDatabase';
import { createTestServer } from '../../test/testServer';

function buildMessage(
  id: string,
  offsetMinutes: number,
  overrides: MessageOverrides = {},
): MessageOverrides {
  return { id, rawText: id, offsetMs: offsetMinutes * MINUTE_MS, ...overrides };
}

/** Stores `messages` one by one, and returns their event ids in that order. */
async function assignEventIds(messages: MessageOverrides[]) {
  const { database } = await createTestDatabase();
  for (const message of messages) {
    await storeMessages(database, [message]);
  }
  const incidents = await listAllIncidents(database);
  return messages.map(
    message => incidents.find(({ id }) => id === message.id)?.eventId,
  );
}

describe('two messages', () => {
  const road = {
    street: 'A7 rechts, km 240,1',
    locationPrecision: 'road',
  } as const;

  it.each<[string, MessageOverrides, MessageOverrides]>([
    ['90 minutes apart', {}, { offsetMs: 90 * MINUTE_MS }],
    ['for different services', { service: 'fire' }, { service: 'police' }],
    ['for one road position in two places', road, { ...road, place: 'Bedum' }],
    [
      'for one marker of the A7 and the N7',
      road,
      { ...road, street: 'N7 rechts, km 240,1' },
    ],
    ['whose streets differ in letter case', {}, { street: 'TAMMINGASINGEL' }],
  ])('%s share an event', async (_, first, second) => {
    const messages = [
      buildMessage('a', 0, first),
      buildMessage('b', 5, second),
    ];

    expect(await assignEventIds(messages)).toEqual(['a', 'a']);
  });

  it.each<[string, MessageOverrides, MessageOverrides]>([
    ['91 minutes apart', {}, { offsetMs: 91 * MINUTE_MS }],
    ['with only a place', { street: null }, { street: null }],
    ['with only a street', { place: null }, { place: null }],
    ['for one street name in two places', {}, { place: 'Bedum' }],
    ['for two road positions', road, { ...road, street: 'A7 rechts, km 212' }],
  ])('%s are separate events', async (_, first, second) => {
    const messages = [
      buildMessage('a', 0, first),
      buildMessage('b', 5, second),
    ];

    expect(await assignEventIds(messages)).toEqual(['a', 'b']);
  });
});

it('measures the 90 minutes from the previous message', async () => {
  const eventIds = await assignEventIds([
    buildMessage('a', 0),
    buildMessage('b', 80),
    buildMessage('c', 160),
  ]);

  expect(eventIds).toEqual(['a', 'a', 'a']);
});

describe('a message that arrives late', () => {
  const twoEvents = [
    buildMessage('c', 160),
    buildMessage('d', 240),
    buildMessage('a', 0),
  ];

  it('takes the event id that clients already have', async () => {
    const messages = [buildMessage('b', 30), buildMessage('a', 0)];

    expect(await assignEventIds(messages)).toEqual(['b', 'b']);
  });

  it('joins the two events that it lies between', async () => {
    const messages = [...twoEvents, buildMessage('b', 80)];

    expect(await assignEventIds(messages)).toEqual(['a', 'a', 'a', 'a']);
  });

  it('renews receivedAt of the messages that change event', async () => {
    const { database } = await createTestDatabase();
    await storeMessages(database, twoEvents);

    await storeMessages(database, [buildMessage('b', 80)]);

    const newestFirstIds = getIds(await listAllIncidents(database));
    expect(newestFirstIds).toEqual(['b', 'd', 'c', 'a']);
  });
});

it.each([
  {
    name: 'the two messages for Harkstede',
    texts: [
      'P 1 BNN-01 BR bijgebouw Hoofdweg Harkstede GN 013593 012231',
      'P 1 BNN-01 (Middel BR) BR bijgebouw Hoofdweg Harkstede GN 011831',
    ],
    eventCount: 1,
  },
  {
    name: 'the three messages for Randstede',
    texts: [
      'P 1 BNN-01 BR gezondheidszorg Woongemeenschap Scheemda Randstede Scheemda 01-29-048 013693 010133',
      'P 1 BNN-01 (Middel BR) BR gezondheidszorg Woongemeenschap Scheemda Randstede Scheemda 01-29-048 012931',
      'P 1 (Intrekken Alarm Brw) (Middel BR) BR gezondheidszorg Woongemeenschap Scheemda Randstede Scheemda 01-29-048',
    ],
    eventCount: 1,
  },
  {
    name: 'two fires in different streets of Winsum',
    texts: [
      'P 2 BNN-02 BR buiten Tammingasingel Winsum Gr 011532',
      'P 2 BNN-02 BR buiten Onderdendamsterweg Winsum Gr 011532',
    ],
    eventCount: 2,
  },
])('ingests $name as $eventCount event(s)', async ({ texts, eventCount }) => {
  const { server, database } = await createTestServer();
  const lines = texts.map((text, index) =>
    formatReceiverLine({
      time: new Date(Date.parse(BASE_TIME) + index * 5 * MINUTE_MS),
      capcodes: [],
      text,
    }),
  );

  await postLines(server, lines);

  const incidents = await listAllIncidents(database);
  expect(incidents).toHaveLength(texts.length);
  expect(new Set(incidents.map(({ eventId }) => eventId)).size).toBe(
    eventCount,
  );
});
