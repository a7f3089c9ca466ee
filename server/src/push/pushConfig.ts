import * as v from 'valibot';
import { createUrlSchema } from '../environment';

const httpsUrlSchema = createUrlSchema(['https://']);

export const pushConfigSchema = v.object({
  APNS_KEY_FILE: v.optional(v.string()),
  APNS_KEY_ID: v.optional(v.string()),
  APNS_TEAM_ID: v.optional(v.string()),
  APNS_TOPIC: v.optional(v.string(), 'nl.torenwacht.app'),
  APNS_ENVIRONMENT: v.optional(
    v.picklist(['production', 'sandbox'], 'must be production or sandbox'),
    'production',
  ),
  APNS_URL: v.optional(httpsUrlSchema),
  FCM_SERVICE_ACCOUNT_FILE: v.optional(v.string()),
  FCM_URL: v.optional(httpsUrlSchema, 'https://fcm.googleapis.com'),
});

export type PushConfig = v.InferOutput<typeof pushConfigSchema>;
