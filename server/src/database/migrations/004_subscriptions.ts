import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE subscriptions (
      id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      install_id uuid NOT NULL UNIQUE,
      push_token text NOT NULL UNIQUE,
      platform text NOT NULL,
      tone text NOT NULL,
      -- json, because a fan-out reads every row and jsonb is converted to text.
      alert_filter json NOT NULL,
      updated_at timestamptz(3) NOT NULL,
      renewed_at timestamptz(3) NOT NULL,
      last_push_date date,
      last_test_at timestamptz(3)
    -- The free space lets the daily update of last_push_date skip the indexes.
    ) WITH (fillfactor = 50);
    CREATE INDEX ON subscriptions (platform, id);

    CREATE TABLE failing_push_platforms (platform text PRIMARY KEY);
  `.execute(database);
}
