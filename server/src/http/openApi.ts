import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifySchema } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type * as v from 'valibot';
import { version } from '../../package.json';

const REQUEST_PARTS = ['body', 'headers', 'params', 'querystring'] as const;

function convertSchema(schema: unknown, typeMode: 'input' | 'output'): object {
  const valibotSchema = schema as v.GenericSchema;
  if (valibotSchema.type === 'undefined') {
    // @fastify/swagger documents this type as a response without a body.
    return { type: 'null' };
  }
  // Custom checks have no JSON Schema form, so they are left out.
  return toJsonSchema(valibotSchema, { typeMode, errorMode: 'ignore' });
}

function convertRouteSchema(routeSchema: FastifySchema): FastifySchema {
  const requestParts = REQUEST_PARTS.filter(part => routeSchema[part]).map(
    part => [part, convertSchema(routeSchema[part], 'input')],
  );
  const responses = Object.entries(routeSchema.response ?? {}).map(
    ([statusCode, schema]) => [
      statusCode,
      {
        'x-response-description': STATUS_CODES[statusCode],
        ...convertSchema(schema, 'output'),
      },
    ],
  );
  return {
    ...routeSchema,
    ...Object.fromEntries(requestParts),
    response: Object.fromEntries(responses),
  };
}

export const OPEN_API_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: {
      title: 'Torenwacht',
      description: 'P2000 pager messages for the province of Groningen.',
      version,
    },
    components: {
      securitySchemes: { ingestToken: { type: 'http', scheme: 'bearer' } },
    },
  },
  transform: ({ schema, url }) => ({ schema: convertRouteSchema(schema), url }),
};
