import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table source_statuses (
      source text primary key,
      last_message_at timestamptz not null
    );

    create table message_parts (
      id bigint generated always as identity primary key,
      line_hash text not null unique,
      flag text not null,
      frame text not null,
      capcodes text[] not null,
      text text not null,
      source_time timestamptz not null,
      dispatched_at timestamptz not null,
      is_joined boolean not null default false
    );

    create table clamped_times (
      source_time timestamptz not null,
      text_hash text not null,
      dispatched_at timestamptz not null,
      primary key (source_time, text_hash)
    );
  `.execute(database);
}
