import { SECOND_MS } from '@torenwacht/common/time';
import { sql } from 'kysely';
import { Gauge, type Registry } from 'prom-client';
import { listAdReports } from '../ads/adReportQueries';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { listSourceStatuses } from '../ingest/sourceStatus';
import { rejectAfterTimeout } from '@torenwacht/common/rejectAfterTimeout';

const QUERY_TIMEOUT_MS = 4 * SECOND_MS;

/** Returns no rows for a failed query, so that a scrape survives an outage. */
function getAvailableRows<Row>(query: Promise<Row[]>): Promise<Row[]> {
  return rejectAfterTimeout(query, QUERY_TIMEOUT_MS).catch(() => []);
}

/** Registers the gauges that are read from the database at each scrape. */
export function registerDatabaseMetrics(
  registry: Registry,
  database: Database,
  clock: Clock,
): void {
  const databaseUp = new Gauge({
    name: 'torenwacht_database_up',
    help: '1 if this process can query the database, else 0',
    registers: [],
    async collect() {
      const query = database.selectNoFrom(sql.lit(1).as('one')).execute();
      this.set((await getAvailableRows(query)).length);
    },
  });

  const sourceAge = new Gauge({
    name: 'torenwacht_source_age_seconds',
    help: 'Age of the newest message of each source',
    labelNames: ['source'],
    registers: [],
    async collect() {
      const statuses = await getAvailableRows(listSourceStatuses(database));
      this.reset();
      for (const { source, lastMessageAt } of statuses) {
        const ageMs =
          clock.getCurrentDate().getTime() - lastMessageAt.getTime();
        this.set({ source }, ageMs / SECOND_MS);
      }
    },
  });

  const adReports = new Gauge({
    name: 'torenwacht_ad_reports',
    help: 'Reports that users sent about each ad',
    labelNames: ['ad', 'reason'],
    registers: [],
    async collect() {
      const reports = await getAvailableRows(listAdReports(database));
      this.reset();
      for (const { adId, reason, reportCount } of reports) {
        this.set({ ad: adId, reason }, reportCount);
      }
    },
  });

  registry.registerMetric(databaseUp);
  registry.registerMetric(sourceAge);
  registry.registerMetric(adReports);
}
