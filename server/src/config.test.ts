import { loadConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/torenwacht',
  INGEST_TOKEN: 'a'.repeat(16),
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    METRICS_HOST: '127.0.0.1',
    TRUST_PROXY: [],
  });
});

it('treats an empty variable as unset', () => {
  expect(loadConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
});

it('names every missing variable in one line', () => {
  expect(() => loadConfig({})).toThrow(
    'Invalid configuration: DATABASE_URL is required; INGEST_TOKEN is required',
  );
});

it.each([
  ['DATABASE_URL', 'localhost:5432'],
  ['INGEST_TOKEN', 'short'],
  ['PORT', '70000'],
  ['METRICS_PORT', 'http'],
  ['TRUST_PROXY', 'yes'],
  ['TRUST_PROXY', '10.0.0.0/99'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['RECEPTION_TIMEOUT_MINUTES', '1.5'],
  ['RSS_FEED_URL', 'feed.xml'],
  ['APNS_ENVIRONMENT', 'staging'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    `Invalid configuration: ${name}`,
  );
});

it.each([
  ['DATABASE_URL', 'secret'],
  ['DATABASE_URL', 'postgres://user:secret#1@localhost/torenwacht'],
  ['DATABASE_URL', 'postgres://user:/secret@localhost/torenwacht'],
  ['INGEST_TOKEN', 'secret'],
  ['RSS_FEED_URL', 'secret'],
  ['RSS_FEED_URL', 'https://user:secret@localhost/feed'],
])('refuses %s=%s without printing the value', (name, value) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new RegExp(`^Invalid configuration: ${name} must (?!.*secret)`),
  );
});

it('splits TRUST_PROXY into address ranges', () => {
  const config = loadConfig({
    ...REQUIRED_VARIABLES,
    TRUST_PROXY: '::1, 192.0.2.0/24',
  });

  expect(config.TRUST_PROXY).toEqual(['::1', '192.0.2.0/24']);
});
