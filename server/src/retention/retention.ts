import { DAY_MS } from '@torenwacht/common/time';
import type { Database } from '../database/database';
import { deleteIncidentsReceivedBefore } from '../incidents/incidentQueries';
import { deleteIdleSubscriptions } from '../subscriptions/subscriptionQueries';

const INCIDENT_RETENTION_MS = 30 * DAY_MS;

/** Idempotent, so every server process runs it without coordination. */
export async function deleteExpiredData(
  database: Database,
  now: Date,
): Promise<void> {
  const cutoffTime = new Date(now.getTime() - INCIDENT_RETENTION_MS);
  await deleteIncidentsReceivedBefore(database, cutoffTime);
  await deleteIdleSubscriptions(database, now);
}
