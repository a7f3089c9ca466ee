import { isIP, isIPv4 } from 'node:net';
import * as v from 'valibot';
import {
  createUrlSchema,
  httpUrlSchema,
  parseEnvironment,
  type Environment,
} from './environment';
import { pushConfigSchema } from './push/pushConfig';
import { createIntegerSchema } from './validation';

const portSchema = createIntegerSchema(0, 65_535);

const PRIVATE_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

function isAddressRange(range: string): boolean {
  const [address = '', prefixLength = '32'] = range.split('/');
  const prefixSchema = createIntegerSchema(1, isIPv4(address) ? 32 : 128);
  return (
    PRIVATE_RANGE_NAMES.includes(range) ||
    (isIP(address) !== 0 && v.is(prefixSchema, prefixLength))
  );
}

/**
 * "true" stands for the private ranges, because trusting every address would
 * let a client choose its own rate-limit key.
 */
function listTrustedRanges(text: string): string[] {
  if (text === 'false') {
    return [];
  }
  return text === 'true'
    ? PRIVATE_RANGE_NAMES
    : text.split(',').map(range => range.trim());
}

const trustProxySchema = v.pipe(
  v.string(),
  v.transform(listTrustedRanges),
  v.everyItem(
    isAddressRange,
    'must be true, false or comma-separated IP addresses and CIDR ranges',
  ),
);

/** After an unescaped "/", a password would be printed as the database name. */
const databaseUrlSchema = v.pipe(
  createUrlSchema(['postgres://', 'postgresql://']),
  v.check(
    url => !new URL(url).pathname.includes('@'),
    'must have "/" in the password percent-encoded as %2F',
  ),
);

/** fetch refuses such a URL, with an error that contains the password. */
const feedUrlSchema = v.pipe(
  httpUrlSchema,
  v.check(url => {
    const { username, password } = new URL(url);
    return username === '' && password === '';
  }, 'must not contain a user name or password'),
);

export const configSchema = v.object({
  DATABASE_URL: databaseUrlSchema,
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
  TRUST_PROXY: v.optional(trustProxySchema, 'false'),
  RATE_LIMIT_PER_MINUTE: v.optional(
    createIntegerSchema(1, 1_000_000_000),
    '6000',
  ),
  RECEPTION_TIMEOUT_MINUTES: v.optional(createIntegerSchema(1, 10_080), '15'),
  RSS_FEED_URL: v.optional(feedUrlSchema),
  ADS_FILE: v.optional(v.string()),
  LOG_LEVEL: v.optional(
    v.picklist(['debug', 'info', 'warn', 'error', 'silent']),
    'info',
  ),
  ...pushConfigSchema.entries,
});

export type Config = v.InferOutput<typeof configSchema>;

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
