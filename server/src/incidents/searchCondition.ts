import { sql, type RawBuilder } from 'kysely';
import { encodeGram, isGram, listEncodedGrams } from './searchGrams';

/** pg_trgm indexes only runs of letters and digits. */
const TRIGRAM_PATTERN = /[a-z0-9]{3}/;

/** Returns an indexed SQL condition: `search_text` contains `term`. */
export function buildSearchCondition(term: string): RawBuilder<boolean> {
  if (isGram(term)) {
    return sql`search_grams @> ${[encodeGram(term)]}`;
  }
  const pattern = `%${term.replace(/[\\%_]/g, '\\$&')}%`;
  return TRIGRAM_PATTERN.test(term)
    ? sql`search_text LIKE ${pattern}`
    : sql`search_text LIKE ${pattern} AND search_grams @> ${listEncodedGrams(term)}`;
}
