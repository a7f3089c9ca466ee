import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE ad_reports (
      ad_id text NOT NULL,
      reason text NOT NULL,
      report_count integer NOT NULL,
      last_reported_at timestamptz NOT NULL,
      PRIMARY KEY (ad_id, reason)
    )
  `.execute(database);
}
