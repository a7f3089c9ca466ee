import type { Pool } from 'pg';
import { waitUntil } from '../waitUntil';

/** Resolves when no push can follow: a finished job is deleted. */
export function waitForEmptyQueues(
  pool: Pool,
  timeoutMs?: number,
): Promise<void> {
  return waitUntil(async () => {
    const { rowCount } = await pool.query('SELECT FROM pgboss.job LIMIT 1');
    return rowCount === 0;
  }, timeoutMs);
}
