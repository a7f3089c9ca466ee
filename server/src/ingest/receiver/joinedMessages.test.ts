import { HOUR_MS } from '@torenwacht/common/time';
import { sql } from 'kysely';
import { formatReceiverLine } from '../../../../dev/receiver/formatReceiverLine';
import { createFakeClock } from '../../../test/fakeClock';
import {
  listStoredIncidents,
  listStoredTexts,
  postLines,
} from '../../../test/ingest/ingestRequests';
import { connectTestDatabase } from '../../../test/testDatabase';
import { createTestServer } from '../../../test/testServer';

const START_MS = Date.parse('2026-07-01T12:00:00Z');
const HEAD = 'P 1 BNN-01 BR woning Tammingasingel Winsum Gr';
const TAIL = ' 011532';
const FIRST_LINE = formatLine(0, { flag: 'F', text: HEAD });
const LAST_LINE = formatLine(2, { flag: 'C', text: TAIL });

function formatLine(second, fields) {
  const time = new Date(START_MS + second * 1000);
  return formatReceiverLine({ time, capcodes: ['0401531'], ...fields });
}

function formatNationalLine(second) {
  return formatLine(second, { capcodes: ['1180000'], text: 'TESTOPROEP MOB' });
}

function formatFragmentPairs(pairCount, second) {
  return Array.from({ length: pairCount }, (_, index) => {
    const capcodes = [String(1400000 + index)];
    return [
      formatLine(second, { capcodes, flag: 'F', text: 'Proefalarm ' }),
      formatLine(second + 2, { capcodes, flag: 'C', text: String(index) }),
    ];
  }).flat();
}

async function createServerPair() {
  const clock = createFakeClock('2026-07-01T13:00:00Z');
  const { server, url, database } = await createTestServer({ clock });
  const other = await createTestServer({
    clock,
    testDatabase: connectTestDatabase(url),
  });
  const postLine = (line, index) =>
    postLines(index % 2 === 0 ? server : other.server, [line]);
  return {
    database,
    clock,
    server,
    postConcurrently: lines => Promise.all(lines.map(postLine)),
    /** Posts each line on its own, alternating between the two servers. */
    async postInOrder(lines) {
      for (const [index, line] of lines.entries()) {
        await postLine(line, index);
      }
    },
  };
}

it.each([
  ['in order', [FIRST_LINE, LAST_LINE]],
  ['in reverse order', [LAST_LINE, FIRST_LINE]],
  ['twice each', [FIRST_LINE, FIRST_LINE, LAST_LINE, LAST_LINE]],
  ['around another message', [FIRST_LINE, formatNationalLine(1), LAST_LINE]],
  [
    'from two receivers',
    [
      FIRST_LINE,
      formatLine(1, { flag: 'F', text: HEAD }),
      LAST_LINE,
      formatLine(3, { flag: 'C', text: TAIL }),
    ],
  ],
])('stores one message for fragments that arrive %s', async (_case, lines) => {
  const { postInOrder, database } = await createServerPair();
  await postInOrder([...lines, formatNationalLine(60)]);
  expect(await listStoredTexts(database)).toEqual([HEAD + TAIL]);
});

it('joins fragments that arrive concurrently', async () => {
  const { postConcurrently, database } = await createServerPair();
  const indexes = [0, 1, 2, 3, 4, 5, 6, 7];

  await postConcurrently(
    indexes.flatMap(index => {
      const capcodes = [`040153${index}`];
      return [
        formatLine(0, { capcodes, flag: 'F', text: HEAD }),
        formatLine(2, { capcodes, flag: 'C', text: ` 01153${index}` }),
      ];
    }),
  );

  expect((await listStoredTexts(database)).sort()).toEqual(
    indexes.map(index => `${HEAD} 01153${index}`),
  );
});

it('joins fragments that an outage of hours separates', async () => {
  const { postInOrder, database, clock } = await createServerPair();
  await postInOrder([FIRST_LINE]);
  clock.advanceTime(5 * HOUR_MS);

  await postInOrder(['', LAST_LINE]);

  expect(await listStoredTexts(database)).toEqual([HEAD + TAIL]);
});

it('stores a first fragment once later traffic shows that the rest was lost', async () => {
  const { postInOrder, database } = await createServerPair();
  await postInOrder([FIRST_LINE, formatNationalLine(31)]);
  expect(await listStoredTexts(database)).toEqual([HEAD]);
});

describe('when an incident cannot be stored', () => {
  const refuseIncidents = sql`ALTER TABLE incidents ADD CONSTRAINT refuse CHECK (false)`;
  const acceptIncidents = sql`ALTER TABLE incidents DROP CONSTRAINT refuse`;

  it('joins the fragments when the last line is retried', async () => {
    const { postInOrder, database } = await createServerPair();
    await refuseIncidents.execute(database);
    await postInOrder([FIRST_LINE, LAST_LINE, '']);
    await acceptIncidents.execute(database);

    await postInOrder([LAST_LINE]);

    expect(await listStoredTexts(database)).toEqual([HEAD + TAIL]);
  });

  it('accepts later lines after at most one retry', async () => {
    const { server, postInOrder, database } = await createServerPair();
    await refuseIncidents.execute(database);
    await postInOrder([FIRST_LINE, LAST_LINE, formatNationalLine(60)]);

    const response = await postLines(server, [formatNationalLine(60)]);

    expect(response.statusCode).toBe(200);
  });
});

it('deletes the unmasked fragments after 15 minutes of traffic', async () => {
  const { postInOrder, database } = await createServerPair();

  await postInOrder([FIRST_LINE, LAST_LINE, formatNationalLine(16 * 60)]);

  const parts = await database.selectFrom('messageParts').selectAll().execute();
  expect(parts).toEqual([]);
});

it('keeps the capcodes of the lines before the one that calls Groningen', async () => {
  const { postInOrder, database } = await createServerPair();
  const capcodes = ['0300011', '0401531', '0401998'];

  await postInOrder(
    capcodes.map(
      capcode =>
        `FLEX: 2026-07-01 12:00:00 1600/2/K/A 00.001 [00${capcode}] ALN P 1 BNN-01 BR woning Noordkade Drachten`,
    ),
  );

  expect(await listStoredIncidents(database)).toMatchObject([{ capcodes }]);
});

it.each([
  ['a correct', 0],
  ['a fast', 7200],
])(
  'accepts the same fragments from %s clock in opposite orders at once',
  async (_case, second) => {
    const { postConcurrently } = await createServerPair();
    const lines = formatFragmentPairs(1000, second);
    const bodies = [lines.join('\n'), lines.toReversed().join('\n')];

    const responses = await postConcurrently([...bodies, ...bodies]);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([
      200, 200, 200, 200,
    ]);
  },
);

it('accepts a request of 12,000 fragments', async () => {
  const { server } = await createServerPair();

  const response = await postLines(server, formatFragmentPairs(6000, 0));

  expect(response.json().messageCount).toBe(6000);
});
