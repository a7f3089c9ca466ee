import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import type { AdReportRow } from '../ads/adReportQueries';
import type {
  IncidentStateTable,
  IncidentTable,
} from '../incidents/incidentTables';
import type { SourceTables } from '../ingest/sourceTables';
import type { ImportedUnitTable } from '../units/unitQueries';
import type { FailingPushPlatformRow } from '../push/failingPlatforms';
import type { SubscriptionRow } from '../subscriptions/subscriptionRow';

export interface Tables extends SourceTables {
  incidents: IncidentTable;
  incidentState: IncidentStateTable;
  subscriptions: SubscriptionRow;
  failingPushPlatforms: FailingPushPlatformRow;
  importedUnits: ImportedUnitTable;
  adReports: AdReportRow;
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
