import { SECOND_MS } from '@torenwacht/common/time';
import { Socket } from 'node:net';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const IDLE_TIMEOUT_MS = 20 * SECOND_MS;
/** Must exceed IDLE_TIMEOUT_MS, so that it ends only a stalled connection. */
const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** TCP takes many minutes to notice a peer that stopped without a reset. */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

/** A `queryTimeoutMs` of 0 lets a query run for any length of time. */
export function createPool(
  databaseUrl: string,
  logger: Logger,
  queryTimeoutMs = STALL_TIMEOUT_MS,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'torenwacht',
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Releases the locks of a process that stopped inside a transaction.
    idle_in_transaction_session_timeout: STALL_TIMEOUT_MS,
    stream: () => createSocket(queryTimeoutMs),
  });
  pool.on('error', error => {
    logger.warn({ err: error }, 'An idle database connection was lost');
  });
  // The pool does not listen to a client that is in use, and an 'error' event
  // without a listener ends the process. The client's query reports the error.
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}
