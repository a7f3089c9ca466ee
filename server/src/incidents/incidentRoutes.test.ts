import type { Incident } from '@torenwacht/common/incident';
import {
  buildSearchText,
  containsAllTerms,
  splitSearchTerms,
} from '@torenwacht/common/search';
import fc from 'fast-check';
import { createFakeClock } from '../../test/fakeClock';
import {
  BASE_TIME,
  buildParsedMessage,
  buildUnrelatedMessages,
  getIds,
  storeMessages,
  type MessageOverrides,
} from '../../test/incidentStore';
import { createTestServer } from '../../test/testServer';

/** The messages get BASE_TIME plus 0, 1, 2... ms as `receivedAt`. */
async function createFilledServer(messages: MessageOverrides[]) {
  const clock = createFakeClock(BASE_TIME);
  const { server, database } = await createTestServer({ clock });
  await storeMessages(database, messages, clock);
  const fetchIds = async (query: Record<string, string>) =>
    getIds((await server.inject({ url: '/incidents', query })).json());
  return { server, fetchIds };
}

describe('GET /incidents', () => {
  it.each<[Record<string, string>, string[]]>([
    [{}, ['c', 'b', 'a']],
    [{ limit: '2' }, ['c', 'b']],
    [{ since: BASE_TIME }, ['c', 'b']],
    [{ since: '2026-01-01T13:00:00.001+01:00' }, ['c']],
    [{ since: '2026-01-01T12:00:00.002Z' }, []],
    [{ since: BASE_TIME, limit: '1' }, ['c']],
    [{ since: BASE_TIME, q: 'message' }, ['c', 'b']],
    [{ since: '0000-01-01T00:00:00Z', q: 'message', limit: '1' }, ['c']],
    [{ eventId: 'b' }, ['b']],
    [{ q: ' ' }, ['c', 'b', 'a']],
  ])('with %j lists %j', async (query, expectedIds) => {
    const { fetchIds } = await createFilledServer(
      buildUnrelatedMessages(['a', 'b', 'c']),
    );

    expect(await fetchIds(query)).toEqual(expectedIds);
  });

  it('lists the newest 500 of a longer backlog', async () => {
    const ids = Array.from({ length: 600 }, (_, index) => String(index));
    const { fetchIds } = await createFilledServer(buildUnrelatedMessages(ids));

    expect(await fetchIds({ limit: '500' })).toEqual(ids.slice(100).reverse());
  });

  it('states the range and the value of an invalid limit', async () => {
    const { server } = await createTestServer();

    const response = await server.inject('/incidents?limit=9000');

    expect(response.json().message).toBe(
      'limit must be an integer between 1 and 500, received 9000',
    );
  });

  it.each([
    ['limit', '0'],
    ['limit', '1.5'],
    ['limit', '1&limit=2'],
    ['since', 'yesterday'],
    ['since', '2026-01-01T12:00:00'],
    ['q', 'a%00b'],
    ['q', 'x'.repeat(101)],
    ['eventId', '%00'],
  ])('answers 400 and names %s for "%s"', async (name, value) => {
    const { server } = await createTestServer();

    const response = await server.inject(`/incidents?${name}=${value}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toMatch(new RegExp(`^${name}\\b`));
  });
});

describe('GET /incidents?q=', () => {
  const messages: MessageOverrides[] = [
    {
      id: 'house',
      place: 'Appingedam',
      readableText: 'Woningbrand',
      rawText: "P 1 BR woning Café 't Hoekje APPDAM",
    },
    {
      id: 'gas',
      place: 'Delfzijl',
      readableText: 'Gaslekkage',
      rawText: 'P 2 Stank 100% LEL meter_kast A\\B 🔥',
    },
  ];

  it.each([
    ['part of the place', 'apping', ['house']],
    ['the readable text', 'gaslek', ['gas']],
    ['the raw text', 'appdam', ['house']],
    ['another letter case and other diacritics', 'CAFE hoëkje', ['house']],
    ['words in any order', 'stank delfzijl', ['gas']],
    ['only if every word occurs', 'woning delfzijl', []],
    ['a two-letter word', 'zi', ['gas']],
    ['a literal percent sign', '%', ['gas']],
    ['a literal underscore', 'r_k', ['gas']],
    ['no wildcard', 'w_ning', []],
    ['a literal backslash', '\\', ['gas']],
    ['a literal quote', '’t', ['house']],
  ])('matches %s', async (_, q, expectedIds) => {
    const { fetchIds } = await createFilledServer(messages);

    expect(await fetchIds({ q })).toEqual(expectedIds);
  });

  it("gives the same matches as the app's cache search", async () => {
    const { server, fetchIds } = await createFilledServer(messages);
    const incidents = (await server.inject('/incidents')).json<Incident[]>();
    const unit = fc.constantFrom(...'aeÉginpP1 %_\\\'"{,🔥');

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 4 }), async q => {
        const expectedIncidents = incidents.filter(incident =>
          containsAllTerms(buildSearchText(incident), splitSearchTerms(q)),
        );
        expect(await fetchIds({ q })).toEqual(getIds(expectedIncidents));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('GET /incidents/:id', () => {
  it('returns the incident', async () => {
    const { server } = await createFilledServer([{ id: 'a' }]);

    const response = await server.inject('/incidents/a');

    expect(response.json()).toEqual(buildParsedMessage({ id: 'a' }).incident);
  });

  it.each([
    ['unknown', 404],
    ['%00', 400],
    ['%ff', 400],
  ])('answers the id "%s" with %i', async (id, expectedStatus) => {
    const { server } = await createTestServer();

    const response = await server.inject(`/incidents/${id}`);

    expect(response.statusCode).toBe(expectedStatus);
  });
});
