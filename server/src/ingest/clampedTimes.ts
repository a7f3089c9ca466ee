import { hash } from 'node:crypto';
import { DAY_MS } from '@torenwacht/common/time';
import type { Database } from '../database/database';
import type { SourceMessage } from './pagerMessage';
import type { SourceTables } from './sourceTables';
import { runWithWriteLock } from './writeLock';

const RETENTION_MS = 30 * DAY_MS;

type ClampedTime = SourceTables['clampedTimes'];

function toClampedTime(message: SourceMessage): ClampedTime {
  const { sourceTime, text, dispatchedAt } = message;
  return { sourceTime, textHash: hash('sha256', text), dispatchedAt };
}

function getKey({ sourceTime, textHash }: ClampedTime): string {
  return `${sourceTime.getTime()} ${textHash}`;
}

async function insertClampedTimes(
  database: Database,
  messages: SourceMessage[],
  now: Date,
): Promise<void> {
  await database
    .insertInto('clampedTimes')
    .values(messages.map(toClampedTime))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await database
    .deleteFrom('clampedTimes')
    .where('sourceTime', '<', new Date(now.getTime() - RETENTION_MS))
    .execute();
}

/**
 * A message from a source whose clock is ahead gets the server's time. Returns
 * `messages` with the `dispatchedAt` that each got on its first arrival;
 * otherwise a retried line or a repeated feed item would be a new incident.
 */
export async function restoreClampedTimes(
  database: Database,
  messages: SourceMessage[],
  now: Date,
): Promise<SourceMessage[]> {
  const clampedMessages = messages.filter(
    ({ sourceTime, dispatchedAt }) => sourceTime > dispatchedAt,
  );
  if (clampedMessages.length > 0) {
    await runWithWriteLock(database, transaction =>
      insertClampedTimes(transaction, clampedMessages, now),
    );
  }
  const sourceTimes = messages.map(({ sourceTime }) => sourceTime);
  const rows = await database
    .selectFrom('clampedTimes')
    .selectAll()
    .where('sourceTime', 'in', sourceTimes)
    .execute();
  if (rows.length === 0) {
    return messages;
  }
  const timeByKey = new Map(rows.map(row => [getKey(row), row.dispatchedAt]));
  return messages.map(message => ({
    ...message,
    dispatchedAt:
      timeByKey.get(getKey(toClampedTime(message))) ?? message.dispatchedAt,
  }));
}
