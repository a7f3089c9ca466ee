import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import {
  BASE_TIME,
  listAllIncidents,
  storeMessages,
  type MessageOverrides,
} from '../../test/incidentStore';
import { createTestDatabase } from '../../test/testDatabase';

const UNIT_CAPCODE = '0400271';
const OTHER_UNIT_CAPCODE = '0400272';
const MONITOR_CAPCODE = '0402198';
const GROUP_CAPCODE = '2029568';
const WITHOUT_LOCATION = { rawText: 'SPOED AMBU', place: null, street: null };

async function storePair(first: MessageOverrides, second: MessageOverrides) {
  const { database } = await createTestDatabase();
  await storeMessages(database, [{ id: 'first', ...first }]);
  await storeMessages(database, [{ id: 'second', ...second }]);
  return listAllIncidents(database);
}

describe('messages with equal text and a location', () => {
  it.each([
    ['receiver', 120 * SECOND_MS, 1],
    ['receiver', -120 * SECOND_MS, 1],
    ['receiver', 121 * SECOND_MS, 2],
    ['feed', 15 * MINUTE_MS, 1],
    ['feed', 15 * MINUTE_MS + SECOND_MS, 2],
  ] as const)(
    'from the receiver and the %s, %i ms apart, give %i incident(s)',
    async (source, offsetMs, expectedCount) => {
      const incidents = await storePair({}, { source, offsetMs });

      expect(incidents).toHaveLength(expectedCount);
    },
  );

  it('keep the first id and time, and unite the capcodes', async () => {
    const incidents = await storePair(
      { capcodes: [UNIT_CAPCODE, MONITOR_CAPCODE] },
      { capcodes: [MONITOR_CAPCODE, OTHER_UNIT_CAPCODE], offsetMs: SECOND_MS },
    );

    expect(incidents).toMatchObject([
      {
        id: 'first',
        dispatchedAt: BASE_TIME,
        capcodes: [UNIT_CAPCODE, MONITOR_CAPCODE, OTHER_UNIT_CAPCODE],
      },
    ]);
  });

  it('merge although letter case and spacing differ', async () => {
    const incidents = await storePair(
      { rawText: 'P 2 BR buiten Winsum' },
      { rawText: 'p 2  br BUITEN winsum ' },
    );

    expect(incidents).toHaveLength(1);
  });
});

it('keeps different texts for one location apart', async () => {
  const incidents = await storePair({}, { rawText: 'P 1 BR woning Winsum' });

  expect(incidents).toHaveLength(2);
});

describe('messages with equal text and no location', () => {
  it.each([
    ['a radio frame', { frame: '14.116' }, 1],
    ['a unit capcode', { capcodes: [UNIT_CAPCODE] }, 1],
    ['a monitor capcode', { capcodes: [MONITOR_CAPCODE] }, 2],
    ['a group capcode', { capcodes: [GROUP_CAPCODE] }, 2],
    ['nothing', {}, 2],
  ])('that share %s (%j) give %i incident(s)', async (_, shared, count) => {
    const message = { ...WITHOUT_LOCATION, ...shared };

    expect(await storePair(message, message)).toHaveLength(count);
  });

  it('stay apart when their capcodes name different bridges', async () => {
    const warning = { ...WITHOUT_LOCATION, place: 'Groningen' };

    const incidents = await storePair(
      { ...warning, siteName: 'Plataanbrug', capcodes: ['0421137'] },
      { ...warning, siteName: 'Euvelgunnerbrug', capcodes: ['0421161'] },
    );

    expect(incidents).toHaveLength(2);
  });

  it('gain the location that a later capcode supplies', async () => {
    const message = { ...WITHOUT_LOCATION, frame: '14.116' };

    const incidents = await storePair(
      { ...message, capcodes: [MONITOR_CAPCODE] },
      { ...message, capcodes: ['0421137'], place: 'Groningen' },
    );

    expect(incidents).toMatchObject([{ id: 'first', place: 'Groningen' }]);
  });
});

it('counts the stored, merged and duplicate messages of a batch', async () => {
  const { database } = await createTestDatabase();

  const counts = await storeMessages(database, [
    { id: 'first', capcodes: [UNIT_CAPCODE] },
    { id: 'second', capcodes: [OTHER_UNIT_CAPCODE] },
    { id: 'third', capcodes: [UNIT_CAPCODE] },
  ]);

  expect(counts).toEqual({ storedCount: 1, mergedCount: 1, duplicateCount: 1 });
});

it.each([
  ['a message that only its id identifies', [WITHOUT_LOCATION]],
  [
    'a merged message that is nearer to a later incident',
    [
      { id: 'first' },
      { id: 'merged', offsetMs: 100 * SECOND_MS, capcodes: [UNIT_CAPCODE] },
      { id: 'later', offsetMs: 130 * SECOND_MS },
    ],
  ],
])('changes nothing on a replay of %s', async (_, messages) => {
  const { database } = await createTestDatabase();
  await storeMessages(database, messages);
  const expectedIncidents = await listAllIncidents(database);

  await storeMessages(database, messages);

  expect(await listAllIncidents(database)).toEqual(expectedIncidents);
});
