import { MINUTE_MS } from '@torenwacht/common/time';
import { formatReceiverLine } from '../../../dev/receiver/formatReceiverLine';
import { createFakeClock } from '../../test/fakeClock';
import {
  buildAlarmText,
  buildAlarmTexts,
  formatAlarmLine,
  getLastMessageAt,
  listStoredIncidents,
  listStoredTexts,
  postLines,
} from '../../test/ingest/ingestRequests';
import { createTestServer } from '../../test/testServer';

const NOW = '2026-07-01T12:00:00.000Z';
const EARLIER = new Date('2026-07-01T11:58:00Z');
const FUTURE = new Date('2026-07-01T12:10:00Z');

async function createServerAtNow() {
  const clock = createFakeClock(NOW);
  return { clock, ...(await createTestServer({ clock })) };
}

function formatNationalLine(time) {
  return formatReceiverLine({
    time,
    capcodes: ['1180000'],
    text: 'TESTOPROEP MOB',
  });
}

describe('repeated requests', () => {
  it('stores a log of several transactions in order', async () => {
    const { server, database } = await createServerAtNow();
    const texts = buildAlarmTexts(300);

    await postLines(
      server,
      texts.map(text => formatAlarmLine(text, EARLIER)),
    );

    expect(await listStoredTexts(database)).toEqual(texts);
  });

  it('changes nothing when a log is posted again', async () => {
    const { server, database, clock } = await createServerAtNow();
    const lines = buildAlarmTexts(5).map(text =>
      formatAlarmLine(text, EARLIER),
    );
    await postLines(server, lines);
    const expected = await listStoredIncidents(database);
    clock.advanceTime(30 * MINUTE_MS);

    const response = await postLines(server, lines);

    expect(response.json()).toMatchObject({
      storedCount: 0,
      duplicateCount: 5,
    });
    expect(await listStoredIncidents(database)).toEqual(expected);
  });

  it('stores each message of overlapping concurrent requests once', async () => {
    const { server, database } = await createServerAtNow();
    const texts = buildAlarmTexts(20);
    const lines = texts.map(text => formatAlarmLine(text, EARLIER));

    await Promise.all(
      lines.map((_, index) => postLines(server, lines.slice(index, index + 5))),
    );

    expect((await listStoredTexts(database)).sort()).toEqual(texts.sort());
  });

  it.each([5, 20])(
    'keeps the first arrival time of a line from a fast clock, retried after %i minutes',
    async minuteCount => {
      const { server, database, clock } = await createServerAtNow();
      const lines = [formatAlarmLine(buildAlarmText(), FUTURE)];
      await postLines(server, lines);
      clock.advanceTime(minuteCount * MINUTE_MS);

      await postLines(server, lines);

      expect(await listStoredIncidents(database)).toMatchObject([
        { dispatchedAt: NOW },
      ]);
    },
  );
});

describe('lastMessageAt', () => {
  it('is null while only lines without a message have arrived', async () => {
    const { server, database } = await createServerAtNow();
    await postLines(server, ['Enabled demodulators: FLEX', 'noise']);
    expect(await getLastMessageAt(database)).toBeNull();
  });

  it('is the source time of a message for another province', async () => {
    const { server, database } = await createServerAtNow();
    await postLines(server, [formatNationalLine(EARLIER)]);
    expect(await getLastMessageAt(database)).toEqual(EARLIER);
  });

  it('does not move back for an older log', async () => {
    const { server, database } = await createServerAtNow();
    await postLines(server, [formatNationalLine(EARLIER)]);

    await postLines(server, [formatNationalLine(new Date('2026-06-01'))]);

    expect(await getLastMessageAt(database)).toEqual(EARLIER);
  });

  it('is never later than now', async () => {
    const { server, database } = await createServerAtNow();
    await postLines(server, [formatNationalLine(FUTURE)]);
    expect(await getLastMessageAt(database)).toEqual(new Date(NOW));
  });
});
