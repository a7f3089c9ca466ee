import { randomUUID } from 'node:crypto';
import { buildSubscription } from '../../test/push/buildSubscription';
import {
  createPushTestServer,
  WINSUM_FIRE,
} from '../../test/push/pushTestServer';

const installId = randomUUID();
const OLDER = '2025-05-01T10:00:00.000Z';
const NEWER = '2025-05-01T10:00:00.001Z';
const FUTURE = '2035-01-01T00:00:00.000Z';

describe('PUT /subscription', () => {
  it('replaces the token and the preferences of an install', async () => {
    const api = await createPushTestServer();
    await api.putSubscription({ installId, updatedAt: OLDER, places: [] });

    await api.putSubscription({
      installId,
      updatedAt: NEWER,
      pushToken: 'new',
    });

    await api.deliverMessage(WINSUM_FIRE);
    expect(api.listPushedTokens()).toEqual(['new']);
  });

  it.each([NEWER, FUTURE])(
    'ignores a request older than %s',
    async updatedAt => {
      const api = await createPushTestServer();
      await api.putSubscription({ installId, updatedAt, tone: 'pager' });

      await api.putSubscription({ installId, updatedAt: OLDER, tone: 'fire' });

      expect(await api.listSubscriptions()).toMatchObject([{ tone: 'pager' }]);
    },
  );

  it.each([OLDER, FUTURE])(
    'moves a token to a reinstalled app from a record of %s',
    async updatedAt => {
      const api = await createPushTestServer();
      await api.putSubscription({ updatedAt });

      await api.putSubscription({ installId, updatedAt: NEWER });

      expect(await api.listSubscriptions()).toMatchObject([{ installId }]);
    },
  );

  it("ignores the previous install's late request for a token", async () => {
    const api = await createPushTestServer();
    await api.putSubscription({ installId, updatedAt: NEWER });

    await api.putSubscription({ updatedAt: OLDER });

    expect(await api.listSubscriptions()).toMatchObject([{ installId }]);
  });

  it.each([
    [
      'one install',
      (index: number) => ({ installId, pushToken: `token${index}` }),
    ],
    ['one token', () => ({})],
  ])('keeps the newest of concurrent requests for %s', async (_, getFields) => {
    const api = await createPushTestServer();

    await Promise.all(
      [3, 9, 1, 7, 5, 8, 2, 6].map(index =>
        api.putSubscription({
          ...getFields(index),
          updatedAt: `2025-05-01T10:00:0${index}Z`,
        }),
      ),
    );

    expect(await api.listSubscriptions()).toMatchObject([
      { updatedAt: new Date('2025-05-01T10:00:09Z') },
    ]);
  });

  it('stores neither the client address nor an unknown field', async () => {
    const api = await createPushTestServer();

    await api.server.inject({
      method: 'PUT',
      url: '/subscription',
      remoteAddress: '192.0.2.77',
      body: { ...buildSubscription(), email: 'user@example.invalid' },
    });

    const rows = await api.listSubscriptions();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify([rows, api.logLines])).not.toMatch(
      /192\.0\.2\.77|user@/,
    );
  });

  it.each([
    ['installId', 'not-a-uuid'],
    ['pushToken', 'first/second'],
    ['pushToken', 'a'.repeat(1025)],
    ['platform', undefined],
    ['tone', 'siren'],
    ['updatedAt', 'yesterday'],
    ['places', ['Win\0sum']],
    ['places', Array(301).fill('Winsum')],
    ['quietHours', { start: '25:00', end: '07:00' }],
  ])('refuses an invalid %s and names it (case %#)', async (name, value) => {
    const api = await createPushTestServer();
    const body = { ...buildSubscription({ pushToken: 'f00d' }), [name]: value };

    const response = await api.server.inject().put('/subscription').body(body);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(name);
    expect(response.body).not.toContain(body.pushToken);
    expect(response.body).not.toContain(body.installId);
  });
});

describe('DELETE /subscription', () => {
  it('stops the pushes to that install only', async () => {
    const api = await createPushTestServer();
    await api.putSubscription({ installId });
    await api.putSubscription({ pushToken: 'other' });

    await api.server.inject().delete('/subscription').body({ installId });

    await api.deliverMessage(WINSUM_FIRE);
    expect(api.listPushedTokens()).toEqual(['other']);
  });

  it('answers 204 for an unknown install, so that a retry succeeds', async () => {
    const { server } = await createPushTestServer();

    const response = await server
      .inject()
      .delete('/subscription')
      .body({ installId });

    expect(response.statusCode).toBe(204);
  });
});
