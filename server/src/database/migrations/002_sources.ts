import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE source_statuses (
      source text PRIMARY KEY,
      last_message_at timestamptz NOT NULL
    );

    CREATE TABLE message_parts (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      line_hash text NOT NULL UNIQUE,
      flag text NOT NULL,
      frame text NOT NULL,
      capcodes text[] NOT NULL,
      text text NOT NULL,
      source_time timestamptz NOT NULL,
      dispatched_at timestamptz NOT NULL,
      is_joined boolean NOT NULL DEFAULT false
    );

    CREATE TABLE clamped_times (
      source_time timestamptz NOT NULL,
      text_hash text NOT NULL,
      dispatched_at timestamptz NOT NULL,
      PRIMARY KEY (source_time, text_hash)
    );
  `.execute(database);
}
