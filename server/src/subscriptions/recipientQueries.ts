import type { PushPlatform } from '@torenwacht/common/subscription';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../database/database';
import { formatUtcDate, type SubscriptionRow } from './subscriptionRow';

export type Recipient = Pick<
  Selectable<SubscriptionRow>,
  'id' | 'pushToken' | 'tone' | 'alertFilter'
>;

/** Both bounds are inclusive. */
interface IdRange {
  firstId: string;
  lastId: string;
}

export type RecipientBatch = IdRange | { ids: string[] };

export interface UnregisteredToken {
  pushToken: string;
  unregisteredAt: Date;
}

/** Divides the subscriptions of `platform` into ranges of `batchSize` rows. */
export async function listRecipientBatches(
  database: Database,
  platform: PushPlatform,
  batchSize: number,
): Promise<RecipientBatch[]> {
  const { rows } = await sql<IdRange>`
    SELECT
      id AS first_id,
      coalesce(
        lead(id) OVER (ORDER BY id) - 1,
        (SELECT max(id) FROM subscriptions)
      ) AS last_id
    FROM (
      SELECT id, row_number() OVER (ORDER BY id ROWS CURRENT ROW) - 1 AS row_index
      FROM subscriptions WHERE platform = ${platform}
    ) AS numbered_rows
    WHERE row_index % ${batchSize} = 0
  `.execute(database);
  return rows;
}

export function listRecipients(
  database: Database,
  platform: PushPlatform,
  batch: RecipientBatch,
): Promise<Recipient[]> {
  return database
    .selectFrom('subscriptions')
    .select(['id', 'pushToken', 'tone', 'alertFilter'])
    .where('platform', '=', platform)
    .where(
      'ids' in batch
        ? sql<boolean>`id = ANY(${batch.ids})`
        : sql<boolean>`id BETWEEN ${batch.firstId} AND ${batch.lastId}`,
    )
    .execute();
}

/** Writes a row once a day. SKIP LOCKED prevents a deadlock between jobs. */
export async function updateLastPushDate(
  database: Database,
  subscriptionIds: string[],
  now: Date,
): Promise<void> {
  const today = formatUtcDate(now);
  await sql`
    UPDATE subscriptions SET last_push_date = ${today}
    WHERE id IN (
      SELECT id FROM subscriptions
      WHERE id = ANY(${subscriptionIds})
        AND last_push_date IS DISTINCT FROM ${today}
      FOR NO KEY UPDATE SKIP LOCKED
    )
  `.execute(database);
}

/** Keeps a token that its app registered again after `unregisteredAt`. */
export async function deleteUnregisteredTokens(
  database: Database,
  tokens: UnregisteredToken[],
): Promise<void> {
  if (tokens.length === 0) {
    return;
  }
  await sql`
    DELETE FROM subscriptions
    USING unnest(
      ${tokens.map(token => token.pushToken)}::text[],
      ${tokens.map(token => token.unregisteredAt)}::timestamptz[]
    ) AS tokens (push_token, unregistered_at)
    WHERE subscriptions.push_token = tokens.push_token
      AND renewed_at <= unregistered_at
  `.execute(database);
}
