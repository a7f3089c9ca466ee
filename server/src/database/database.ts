import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import type { IncidentRow, IncidentStateRow } from '../incidents/incidentRow';

export interface Tables {
  incidents: IncidentRow;
  incidentState: IncidentStateRow;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

/** Identifiers are camelCase in TypeScript and snake_case in SQL. */
export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
