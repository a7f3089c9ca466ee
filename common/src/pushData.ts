import * as v from 'valibot';
import { incidentSchema } from './incident';
import { TONES } from './tones';

/**
 * The app's own keys in a push. All values are strings, as FCM requires. They
 * are the `data` of an FCM message, and stand beside `aps` in an APNs payload.
 */
export const pushDataSchema = v.object({
  /** The incident's id, or a random id for a test alarm. */
  notificationId: v.string(),
  /** Notifications with the same value stack: the incident's `eventId`. */
  threadId: v.string(),
  title: v.string(),
  body: v.string(),
  tone: v.picklist([...TONES, 'silent']),
  /** The Incident as JSON, possibly with shortened texts; absent in a test alarm. */
  incident: v.optional(v.pipe(v.string(), v.parseJson(), incidentSchema)),
});

/** The wire format. */
export type PushData = v.InferInput<typeof pushDataSchema>;
/** The wire format with `incident` parsed. */
export type PushMessage = v.InferOutput<typeof pushDataSchema>;
