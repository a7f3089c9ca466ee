import type { AlertFilter } from '@torenwacht/common/eligibility';
import type { PushPlatform } from '@torenwacht/common/subscription';
import type { Tone } from '@torenwacht/common/tones';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

export interface SubscriptionRow {
  /** Jobs refer to a subscription by this, so they hold no credential. */
  id: Generated<string>;
  installId: string;
  pushToken: string;
  platform: PushPlatform;
  tone: Tone;
  alertFilter: JSONColumnType<AlertFilter>;
  /** Device time; orders the PUT requests of one install. */
  updatedAt: Date;
  /** Server time of the last PUT. */
  renewedAt: Date;
  /** The UTC date on which a provider last accepted a push. */
  lastPushDate: ColumnType<string | null, never, string>;
  lastTestAt: Date | null;
}

export function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}
