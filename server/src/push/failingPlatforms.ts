import type { PushPlatform } from '@torenwacht/common/subscription';
import type { Database } from '../database/database';

/** Stored, because the process that sees a recovery may be another one. */
export interface FailingPushPlatformRow {
  platform: PushPlatform;
}

export async function setPlatformFailing(
  database: Database,
  platform: PushPlatform,
  isFailing: boolean,
): Promise<void> {
  const statement = isFailing
    ? database
        .insertInto('failingPushPlatforms')
        .values({ platform })
        .onConflict(conflict => conflict.doNothing())
    : database
        .deleteFrom('failingPushPlatforms')
        .where('platform', '=', platform);
  await statement.execute();
}

export async function filterFailingPlatforms(
  database: Database,
  platforms: PushPlatform[],
): Promise<PushPlatform[]> {
  const rows = await database
    .selectFrom('failingPushPlatforms')
    .select('platform')
    .execute();
  return platforms.filter(platform =>
    rows.some(row => row.platform === platform),
  );
}
