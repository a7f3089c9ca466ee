import { pushDataSchema, type PushMessage } from '@torenwacht/common/pushData';
import * as v from 'valibot';

/** An `incident` that this version cannot read must not suppress the alarm. */
const tolerantPushDataSchema = v.object({
  ...pushDataSchema.entries,
  incident: v.fallback(pushDataSchema.entries.incident, undefined),
});

/** Returns null when `data` is not the data of a Torenwacht push. */
export function parsePushMessage(data: unknown): PushMessage | null {
  const result = v.safeParse(tolerantPushDataSchema, data);
  return result.success ? result.output : null;
}
