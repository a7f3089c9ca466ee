import { createAlertFilter } from '@torenwacht/common/eligibility';
import type { Subscription } from '@torenwacht/common/subscription';
import { DAY_MS } from '@torenwacht/common/time';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../database/database';
import { formatUtcDate, type SubscriptionRow } from './subscriptionRow';

const MAX_IDLE_MS = 180 * DAY_MS;

type NewRow = Insertable<SubscriptionRow>;

export type TestRecipient = Pick<
  Selectable<SubscriptionRow>,
  'id' | 'pushToken' | 'platform' | 'tone'
>;

function toSubscriptionRow(subscription: Subscription, now: Date): NewRow {
  const { installId, pushToken, platform, tone, updatedAt, ...preferences } =
    subscription;
  return {
    installId: installId.toLowerCase(),
    pushToken,
    platform,
    tone,
    alertFilter: JSON.stringify(createAlertFilter(preferences)),
    updatedAt: new Date(updatedAt),
    renewedAt: now,
  };
}

/**
 * Whether a newer record has the install id or the token of `row`. Another
 * install's time in the future does not count: a wrong device clock would
 * otherwise lock out a reinstalled app.
 */
async function isOutdated(database: Database, row: NewRow): Promise<boolean> {
  const newerRows = await database
    .selectFrom('subscriptions')
    .select(['installId', 'updatedAt'])
    .where(where =>
      where.or({ installId: row.installId, pushToken: row.pushToken }),
    )
    .where('updatedAt', '>', row.updatedAt)
    .execute();
  return newerRows.some(
    ({ installId, updatedAt }) =>
      installId === row.installId || updatedAt <= row.renewedAt,
  );
}

/** Stores `subscription` as its token's only record, unless it is outdated. */
export function saveSubscription(
  database: Database,
  subscription: Subscription,
  now: Date,
): Promise<void> {
  const row = toSubscriptionRow(subscription, now);
  return database.transaction().execute(async transaction => {
    // Serializes the requests that share an install id or a token.
    await sql`SELECT
      pg_advisory_xact_lock(1, hashtext(${row.installId})),
      pg_advisory_xact_lock(2, hashtext(${row.pushToken}))
    `.execute(transaction);
    if (await isOutdated(transaction, row)) {
      return;
    }
    await transaction
      .deleteFrom('subscriptions')
      .where('pushToken', '=', row.pushToken)
      .where('installId', '!=', row.installId)
      .execute();
    await transaction
      .insertInto('subscriptions')
      .values(row)
      .onConflict(conflict => conflict.column('installId').doUpdateSet(row))
      .execute();
  });
}

export async function deleteSubscription(
  database: Database,
  installId: string,
): Promise<void> {
  await database
    .deleteFrom('subscriptions')
    .where('installId', '=', installId)
    .execute();
}

export function findTestRecipient(
  database: Database,
  installId: string,
): Promise<TestRecipient | undefined> {
  return database
    .selectFrom('subscriptions')
    .select(['id', 'pushToken', 'platform', 'tone'])
    .where('installId', '=', installId)
    .executeTakeFirst();
}

/** Returns false if the last test alarm was less than `intervalMs` ago. */
export async function reserveTestAlarm(
  database: Database,
  subscriptionId: string,
  now: Date,
  intervalMs: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('subscriptions')
    .set({ lastTestAt: now })
    .where('id', '=', subscriptionId)
    .where(where =>
      where.or([
        where('lastTestAt', 'is', null),
        where('lastTestAt', '<=', new Date(now.getTime() - intervalMs)),
      ]),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/**
 * Deletes the records with neither a renewal nor an accepted push within
 * MAX_IDLE_MS, and returns their number.
 */
export async function deleteIdleSubscriptions(
  database: Database,
  now: Date,
): Promise<number> {
  const cutoffTime = new Date(now.getTime() - MAX_IDLE_MS);
  const { numDeletedRows } = await database
    .deleteFrom('subscriptions')
    .where('renewedAt', '<', cutoffTime)
    .where(where =>
      where.or([
        where('lastPushDate', 'is', null),
        where('lastPushDate', '<', formatUtcDate(cutoffTime)),
      ]),
    )
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
