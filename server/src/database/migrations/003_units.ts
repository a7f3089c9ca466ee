import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE imported_units (
      capcode text PRIMARY KEY,
      vehicle_number text,
      unit_name text NOT NULL,
      station text NOT NULL,
      service text NOT NULL,
      imported_at timestamptz NOT NULL DEFAULT now()
    )
  `.execute(database);
}
