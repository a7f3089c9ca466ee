import type {
  FastifyPluginAsync,
  FastifyPluginOptions,
  FastifySchemaCompiler,
  FastifyTypeProvider,
  RawServerDefault,
} from 'fastify';
import * as v from 'valibot';
import { describeIssue } from '../validation';
import { HttpError } from './errors';

type SchemaOutput<Schema> = Schema extends v.GenericSchema
  ? v.InferOutput<Schema>
  : unknown;

interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: SchemaOutput<this['schema']>;
  serializer: SchemaOutput<this['schema']>;
}

/** A Fastify plugin whose routes take their types from valibot schemas. */
export type RoutePlugin<Options extends FastifyPluginOptions> =
  FastifyPluginAsync<Options, RawServerDefault, ValibotTypeProvider>;

export const compileValidator: FastifySchemaCompiler<v.GenericSchema> =
  ({ schema, httpPart = 'request' }) =>
  input => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (result.success) {
      return { value: result.output };
    }
    const message = describeIssue(result.issues[0], httpPart);
    return { error: new HttpError(400, message) };
  };

/** Response schemas type and document a reply; they do not filter it. */
export function compileSerializer(): (payload: unknown) => string {
  return payload => JSON.stringify(payload);
}
