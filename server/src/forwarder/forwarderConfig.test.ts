import { loadForwarderConfig } from './forwarderConfig';

it.each([
  ['http://localhost:3000', 'http://localhost:3000/ingest'],
  ['http://localhost:3000/ingest', 'http://localhost:3000/ingest'],
  ['http://localhost:3000/ingest/', 'http://localhost:3000/ingest'],
  ['https://localhost/api/', 'https://localhost/api/ingest'],
])('reads INGEST_URL=%s as %s', (url, expected) => {
  const config = loadForwarderConfig({ INGEST_URL: url, INGEST_TOKEN: 'x' });
  expect(config.INGEST_URL).toBe(expected);
});

it('names each missing variable', () => {
  expect(() => loadForwarderConfig({})).toThrow(/INGEST_URL.*INGEST_TOKEN/);
});

it('refuses an INGEST_URL without a scheme', () => {
  expect(() =>
    loadForwarderConfig({ INGEST_URL: 'localhost:3000', INGEST_TOKEN: 'x' }),
  ).toThrow(/INGEST_URL must be a URL/);
});
