import * as v from 'valibot';
import { createUrlSchema } from '../environment';

const httpsUrlSchema = createUrlSchema(['https://']);
/** The error for a missing file quotes the path, which would print a key. */
const keyPathSchema = v.pipe(
  v.string(),
  v.excludes('PRIVATE KEY', "must be a file's path, not its content"),
);

export const pushConfigSchema = v.object({
  APNS_KEY_FILE: v.optional(keyPathSchema),
  APNS_KEY_ID: v.optional(v.string()),
  APNS_TEAM_ID: v.optional(v.string()),
  APNS_TOPIC: v.optional(v.string(), 'nl.torenwacht.app'),
  APNS_ENVIRONMENT: v.optional(
    v.picklist(['production', 'sandbox'], 'must be production or sandbox'),
    'production',
  ),
  APNS_URL: v.optional(httpsUrlSchema),
  FCM_SERVICE_ACCOUNT_FILE: v.optional(keyPathSchema),
  FCM_URL: v.optional(httpsUrlSchema, 'https://fcm.googleapis.com'),
});

export type PushConfig = v.InferOutput<typeof pushConfigSchema>;
