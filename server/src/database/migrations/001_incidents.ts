import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

    CREATE TABLE incidents (
      id text PRIMARY KEY,
      event_id text NOT NULL,
      received_at timestamptz(3) NOT NULL UNIQUE,
      dispatched_at timestamptz(3) NOT NULL,
      search_text text NOT NULL,
      search_grams smallint[] NOT NULL,
      source text NOT NULL,
      frame text,
      text_key text NOT NULL,
      location_key text,
      document json NOT NULL
    );
    -- With the default, a small town looks common enough to skip the index.
    ALTER TABLE incidents ALTER COLUMN search_text SET STATISTICS 500;
    CREATE INDEX ON incidents (dispatched_at);
    CREATE INDEX ON incidents (event_id);
    CREATE INDEX ON incidents USING gin (search_text gin_trgm_ops);
    CREATE INDEX ON incidents USING gin (search_grams);

    CREATE TABLE incident_state (
      is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
      last_received_at timestamptz(3) NOT NULL DEFAULT 'epoch',
      revision uuid NOT NULL DEFAULT gen_random_uuid()
    );
    INSERT INTO incident_state DEFAULT VALUES;

    -- A trigger, so that a manual change also invalidates the servers' caches.
    CREATE FUNCTION update_incident_revision() RETURNS trigger
    LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE incident_state SET revision = DEFAULT;
      RETURN NULL;
    END
    $$;
    CREATE TRIGGER update_incident_revision
    BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON incidents
    FOR EACH STATEMENT EXECUTE FUNCTION update_incident_revision();
  `.execute(database);
}
