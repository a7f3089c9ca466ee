import type { FastifyInstance } from 'fastify';
import { postLines } from '../../test/ingest/ingestRequests';
import { buildSubscription } from '../../test/push/buildSubscription';
import { createTestServer } from '../../test/testServer';
import { createLogger } from '../logger';

const JSON_HEADERS = { 'content-type': 'application/json' };

describe('a request body', () => {
  it.each([
    ['over 128 KiB', JSON.stringify({ adId: 'a'.repeat(128 * 1024) }), 413],
    ['that is not JSON', '{"adId":', 400],
    ['that is empty', '', 400],
    ['that is null', 'null', 400],
    ['with a NUL byte', '{"adId":"a\\u0000","reason":"misleading"}', 400],
    ['with invalid UTF-8', Buffer.from('{"adId":"\xff"}', 'latin1'), 400],
    ['nested 50,000 deep', '['.repeat(50_000) + ']'.repeat(50_000), 400],
  ])('%s is refused', async (_, body, expectedStatus) => {
    const { server } = await createTestServer();

    const response = await server.inject({
      method: 'POST',
      url: '/ads/report',
      headers: JSON_HEADERS,
      body,
    });

    expect(response.statusCode).toBe(expectedStatus);
  });

  it.each([
    ['text/plain', 'Unsupported Media Type'],
    ['application/json', 'body must be a JSON object'],
  ])('that is a %s string is not quoted', async (contentType, expected) => {
    const { server } = await createTestServer();

    const response = await server.inject({
      method: 'PUT',
      url: '/subscription',
      headers: { 'content-type': contentType },
      body: JSON.stringify(JSON.stringify(buildSubscription())),
    });

    expect(response.json().message).toBe(expected);
  });
});

describe('the rate limit', () => {
  async function fetchStatus(server: FastifyInstance, forwardedFor: string) {
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await server.inject({ url: '/ads', headers })).statusCode;
  }

  it.each([
    { method: 'GET', url: '/incidents' },
    { method: 'GET', url: '/unknown' },
    { method: 'PUT', url: '/subscription' },
  ])(
    'answers a flood of $method $url with 429 and Retry-After',
    async request => {
      const { server } = await createTestServer({
        environment: { RATE_LIMIT_PER_MINUTE: '1' },
      });
      await server.inject(request);

      const response = await server.inject(request);

      expect(response.statusCode).toBe(429);
      expect(response.headers['retry-after']).toMatch(/^\d+$/);
    },
  );

  it('does not apply to POST /ingest', async () => {
    const { server } = await createTestServer({
      environment: { RATE_LIMIT_PER_MINUTE: '1' },
    });
    await postLines(server, []);

    expect((await postLines(server, [])).statusCode).toBe(200);
  });

  it.each([
    ['counts clients behind a trusted proxy apart', 'true', '192.0.2.2', 200],
    ['ignores X-Forwarded-For by default', undefined, '192.0.2.2', 429],
    [
      'ignores an address that a client adds',
      'true',
      '192.0.2.2, 192.0.2.1',
      429,
    ],
  ])('%s', async (_, TRUST_PROXY, forwardedFor, expectedStatus) => {
    const { server } = await createTestServer({
      environment: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY },
    });
    await fetchStatus(server, '192.0.2.1');

    expect(await fetchStatus(server, forwardedFor)).toBe(expectedStatus);
  });
});

describe('the log', () => {
  async function createLoggingServer() {
    let logText = '';
    const logger = createLogger('debug', { write: line => (logText += line) });
    return { ...(await createTestServer({ logger })), getLog: () => logText };
  }

  it('names the route of a failed search, but no term or address', async () => {
    const { server, pool, getLog } = await createLoggingServer();
    await pool.query('ALTER TABLE incidents RENAME TO renamed');

    await server.inject({
      url: '/incidents?q=appingedam',
      remoteAddress: '192.0.2.1',
    });

    expect(getLog()).toContain('GET /incidents');
    expect(getLog()).not.toMatch(/appingedam|192\.0\.2\.1/);
  });

  it('names the route of a failed write, but no value of the row', async () => {
    const { server, pool, getLog } = await createLoggingServer();
    await pool.query('ALTER TABLE subscriptions ADD CHECK (false)');

    await server.inject({
      method: 'PUT',
      url: '/subscription',
      body: buildSubscription({
        installId: '0b8f6a52-6f3e-4c1d-9a77-3d2f1c5e8b90',
        pushToken: 'abcdef0123456789',
      }),
    });

    expect(getLog()).toContain('PUT /subscription');
    expect(getLog()).not.toMatch(/0b8f6a52|abcdef0123456789/);
  });

  it.each(['/incidents?q=a', '/incidents?q=a&limit=0', '/unknown?q=a'])(
    'stays empty after GET %s',
    async url => {
      const { server, getLog } = await createLoggingServer();

      await server.inject(url);

      expect(getLog()).toBe('');
    },
  );
});

it('compresses a large response', async () => {
  const { server } = await createTestServer();

  const response = await server.inject({
    url: '/units',
    headers: { 'accept-encoding': 'gzip, br' },
  });

  expect(response.headers['content-encoding']).toBe('gzip');
});

it.each([
  ['/incidents', 'no-store'],
  ['/health', 'no-store'],
  ['/units', 'no-cache'],
])('answers GET %s with Cache-Control: %s', async (url, expectedDirective) => {
  const { server } = await createTestServer();

  const response = await server.inject(url);

  expect(response.headers['cache-control']).toBe(expectedDirective);
});
