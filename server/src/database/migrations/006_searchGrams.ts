import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE incidents ADD COLUMN search_grams smallint[];
    UPDATE incidents SET search_grams = ARRAY(
      SELECT DISTINCT ascii(gram) * 128 + ascii(substr(gram, 2))
      FROM generate_series(1, length(search_text)) AS start_index,
        generate_series(1, 2) AS gram_length,
        substr(search_text, start_index, gram_length) AS gram
      WHERE gram ~ '^[!-~]+$'
    );
    ALTER TABLE incidents ALTER COLUMN search_grams SET NOT NULL;
    CREATE INDEX ON incidents USING gin (search_grams);
  `.execute(database);
}
