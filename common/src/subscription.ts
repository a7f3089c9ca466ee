import * as v from 'valibot';
import { INCIDENT_TYPES, SERVICES } from './incident';
import { timestampSchema } from './time';
import { TONES } from './tones';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

const MAX_NAME_COUNT = 300;
const MAX_NAME_LENGTH = 100;
const MAX_PUSH_TOKEN_LENGTH = 1024;
/** The default message quotes the input, which holds the credential. */
const OBJECT_MESSAGE = 'must be a JSON object';

const nameListSchema = v.pipe(
  v.array(
    v.pipe(
      v.string(),
      v.nonEmpty(),
      v.maxLength(MAX_NAME_LENGTH),
      v.check(
        name => !/[\p{Cc}\p{Cs}]/u.test(name),
        'must not contain control characters or lone surrogates',
      ),
    ),
  ),
  v.maxLength(MAX_NAME_COUNT),
);

const clockTimeSchema = v.pipe(v.string(), v.isoTime('must be HH:mm'));

const quietHoursSchema = v.object({
  start: clockTimeSchema,
  end: clockTimeSchema,
});

/** Filters beyond service and place. Each default leaves its filter off. */
export const alertOptionsSchema = v.object({
  /** The least urgent priority that is pushed; null pushes everything. */
  priorityThreshold: v.optional(v.nullable(v.picklist([1, 2])), null),
  /** Europe/Amsterdam; `start` is inclusive and `end` is exclusive. */
  quietHours: v.optional(v.nullable(quietHoursSchema), null),
  excludedIncidentTypes: v.optional(
    v.pipe(
      v.array(v.picklist(INCIDENT_TYPES)),
      v.maxLength(INCIDENT_TYPES.length),
    ),
    [],
  ),
  majorIncidentOverrideEnabled: v.optional(v.boolean(), false),
  followUpSoundEnabled: v.optional(v.boolean(), true),
});

const alertPreferencesSchema = v.object({
  services: v.pipe(v.array(v.picklist(SERVICES)), v.maxLength(SERVICES.length)),
  /** Null means all places. */
  places: v.nullable(nameListSchema),
  stationNames: v.optional(nameListSchema, []),
  ...alertOptionsSchema.entries,
});

/** The body of DELETE /subscription and POST /subscription/test. */
export const installReferenceSchema = v.object(
  { installId: v.pipe(v.string(), v.uuid('must be a UUID')) },
  OBJECT_MESSAGE,
);

export const subscriptionSchema = v.object(
  {
    ...installReferenceSchema.entries,
    pushToken: v.pipe(
      v.string(),
      v.maxLength(MAX_PUSH_TOKEN_LENGTH),
      // The APNs token becomes a URL path segment, so separators are refused.
      v.regex(
        /^[\w:-]+$/,
        'must contain only letters, digits, "_", ":" and "-"',
      ),
    ),
    platform: v.picklist(PUSH_PLATFORMS),
    tone: v.picklist(TONES),
    updatedAt: timestampSchema,
    ...alertPreferencesSchema.entries,
  },
  OBJECT_MESSAGE,
);

export type PushPlatform = (typeof PUSH_PLATFORMS)[number];
export type QuietHours = v.InferOutput<typeof quietHoursSchema>;
export type AlertOptions = v.InferOutput<typeof alertOptionsSchema>;
export type AlertPreferences = v.InferOutput<typeof alertPreferencesSchema>;
export type Subscription = v.InferOutput<typeof subscriptionSchema>;
