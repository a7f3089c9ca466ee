import type { Readable } from 'node:stream';
import { MINUTE_MS } from '@torenwacht/common/time';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { getErrorMessage } from '../errorMessage';
import { stampReceiverLine } from '../ingest/receiver/lineTime';
import type { ForwarderConfig } from './forwarderConfig';
import { createIngestClient } from './ingestClient';
import { createLineSender } from './lineSender';
import { readLines } from './readLines';
import { createSendQueue } from './sendQueue';
import { openSpool } from './spool';

/** The forwarder must exit, or a supervisor never restarts the pipeline. */
const DRAIN_TIMEOUT_MS = MINUTE_MS;

interface ForwardOptions {
  input: Readable;
  config: ForwarderConfig;
  clock: Clock;
  logger: Logger;
  /** The longest outage to wait for after `input` has ended. */
  drainTimeoutMs?: number;
}

/**
 * Sends the lines that an earlier run left behind, then those of `input`.
 * Settles after `input` ends, and rejects when lines remain in the spool.
 */
export async function forwardLines({
  input,
  config,
  clock,
  logger,
  drainTimeoutMs = DRAIN_TIMEOUT_MS,
}: ForwardOptions): Promise<void> {
  const spoolDirectory = config.SPOOL_DIRECTORY;
  const spool = await openSpool(spoolDirectory, logger);
  const unsentLineCount = spool.recoveredEntries.flatMap(
    ({ lines }) => lines,
  ).length;
  logger.info({ spoolDirectory, unsentLineCount }, 'Forwarding standard input');

  let hasInputEnded = false;
  const client = createIngestClient(config.INGEST_URL, config.INGEST_TOKEN);
  const sender = createLineSender({
    client,
    logger,
    shouldAbort: ({ status }, outageMs) =>
      hasInputEnded &&
      (status === 'unauthorized' || outageMs >= drainTimeoutMs),
  });
  const queue = createSendQueue(spool, sender);

  for await (const lines of readLines(input)) {
    const now = clock.getCurrentDate();
    await queue.addLines(lines.map(line => stampReceiverLine(line, now)));
  }
  hasInputEnded = true;

  try {
    await queue.drainQueue();
  } catch (error) {
    throw new Error(
      `${getErrorMessage(error)}. The unsent lines stay in ${spoolDirectory} for the next run.`,
      { cause: error },
    );
  } finally {
    await client.close();
  }
  logger.info('The input ended and every line was sent');
}
