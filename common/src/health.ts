import * as v from 'valibot';
import { PUSH_PLATFORMS } from './subscription';
import { timestampSchema } from './time';

const stateSchema = v.picklist(['up', 'down']);
const platformListSchema = v.array(v.picklist(PUSH_PLATFORMS));

export const healthSchema = v.object({
  database: stateSchema,
  /** The newest source time of any message, from anywhere in the country. */
  lastMessageAt: v.nullable(timestampSchema),
  /** Down when `lastMessageAt` is null or older than the reception timeout. */
  reception: stateSchema,
  /** The platforms for which the server has credentials. */
  pushPlatforms: platformListSchema,
  /** The configured platforms whose provider currently fails. */
  failingPushPlatforms: platformListSchema,
});

export type Health = v.InferOutput<typeof healthSchema>;
