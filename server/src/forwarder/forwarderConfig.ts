import { homedir } from 'node:os';
import path from 'node:path';
import * as v from 'valibot';
import {
  type Environment,
  httpUrlSchema,
  parseEnvironment,
} from '../environment';

/** Accepts the server's address as well as the route's. */
function toRouteUrl(address: string): string {
  const url = new URL(address);
  url.pathname = url.pathname.replace(/(?:\/ingest)?\/*$/, '/ingest');
  return url.href;
}

const forwarderConfigSchema = v.object({
  INGEST_URL: v.pipe(httpUrlSchema, v.transform(toRouteUrl)),
  INGEST_TOKEN: v.pipe(v.string(), v.trim()),
  SPOOL_DIRECTORY: v.optional(v.string(), () =>
    path.join(homedir(), '.local', 'state', 'torenwacht', 'spool'),
  ),
});

export type ForwarderConfig = v.InferOutput<typeof forwarderConfigSchema>;

export function loadForwarderConfig(environment: Environment): ForwarderConfig {
  return parseEnvironment(forwarderConfigSchema, environment);
}
