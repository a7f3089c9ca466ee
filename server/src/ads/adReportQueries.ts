import type { AdReport } from '@torenwacht/common/ads';
import type { Database } from '../database/database';

/** The total for one ad and reason. Single reports are not stored. */
export interface AdReportRow extends AdReport {
  reportCount: number;
  lastReportedAt: Date;
}

export async function addAdReport(
  database: Database,
  report: AdReport,
  reportedAt: Date,
): Promise<void> {
  await database
    .insertInto('adReports')
    .values({ ...report, reportCount: 1, lastReportedAt: reportedAt })
    .onConflict(conflict =>
      conflict.columns(['adId', 'reason']).doUpdateSet(expression => ({
        reportCount: expression('adReports.reportCount', '+', 1),
        lastReportedAt: reportedAt,
      })),
    )
    .execute();
}

export function listAdReports(database: Database): Promise<AdReportRow[]> {
  return database.selectFrom('adReports').selectAll().execute();
}
