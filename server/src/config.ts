import * as v from 'valibot';
import {
  createUrlSchema,
  httpUrlSchema,
  parseEnvironment,
  type Environment,
} from './environment';
import { createIntegerSchema } from './validation';

const portSchema = createIntegerSchema(0, 65_535);

export const configSchema = v.object({
  DATABASE_URL: createUrlSchema(['postgres://', 'postgresql://']),
  INGEST_TOKEN: v.pipe(
    v.string(),
    v.regex(
      /^[!-~]{16,}$/,
      'must be at least 16 ASCII characters without spaces',
    ),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(portSchema, '3000'),
  METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
  METRICS_PORT: v.optional(portSchema),
  TRUST_PROXY: v.optional(v.string()),
  RATE_LIMIT_PER_MINUTE: v.optional(
    createIntegerSchema(1, 1_000_000_000),
    '6000',
  ),
  RECEPTION_TIMEOUT_MINUTES: v.optional(createIntegerSchema(1, 10_080), '15'),
  RSS_FEED_URL: v.optional(httpUrlSchema),
  ADS_FILE: v.optional(v.string()),
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error', 'silent']),
    'info',
  ),
});

export type Config = v.InferOutput<typeof configSchema>;

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
