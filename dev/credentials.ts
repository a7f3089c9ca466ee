/** Defaults for development, tests and benchmarks. The server has none. */
export const DEV_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/torenwacht';
export const DEV_INGEST_TOKEN = 'development-ingest-token';
