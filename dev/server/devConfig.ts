import * as v from 'valibot';
import { loadConfig, type Config } from '../../server/src/config';
import {
  parseEnvironment,
  type Environment,
} from '../../server/src/environment';
import { createIntegerSchema } from '../../server/src/validation';
import { DEV_DATABASE_URL, DEV_INGEST_TOKEN } from '../credentials';

const previewConfigSchema = v.object({
  PREVIEW_PORT: v.optional(createIntegerSchema(0, 65_535), '3001'),
});

export type DevConfig = Config & v.InferOutput<typeof previewConfigSchema>;

export function loadDevConfig(environment: Environment): DevConfig {
  return {
    ...parseEnvironment(previewConfigSchema, environment),
    ...loadConfig({
      ...environment,
      DATABASE_URL: environment.DATABASE_URL || DEV_DATABASE_URL,
      INGEST_TOKEN: environment.INGEST_TOKEN || DEV_INGEST_TOKEN,
      LOG_LEVEL: environment.LOG_LEVEL || 'warn',
      // The default token is public, so other machines must not reach the API.
      HOST: '127.0.0.1',
    }),
  };
}
