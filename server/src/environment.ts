import * as v from 'valibot';
import { describeIssue } from './validation';

export type Environment = Record<string, string | undefined>;

/** The message omits the value, because a URL can contain a password. */
export function createUrlSchema(
  protocols: string[],
): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.check(
      url => protocols.some(protocol => url.startsWith(protocol)),
      `must be a URL that starts with ${protocols.join(' or ')}`,
    ),
    v.url('must be a valid URL, with special characters percent-encoded'),
  );
}

export const httpUrlSchema = createUrlSchema(['https://', 'http://']);

/**
 * Validates `environment`, in which an empty variable counts as unset. Throws
 * one error that names every invalid variable.
 */
export function parseEnvironment<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: Environment,
): v.InferOutput<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = v.safeParse(schema, Object.fromEntries(variables), {
    abortPipeEarly: true,
  });
  if (!result.success) {
    const problems = result.issues.map(issue =>
      describeIssue(issue, 'environment'),
    );
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.output;
}
