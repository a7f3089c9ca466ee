import {
  incidentSchema,
  MAX_INCIDENT_COUNT,
} from '@torenwacht/common/incident';
import { MAX_QUERY_LENGTH, splitSearchTerms } from '@torenwacht/common/search';
import { timestampSchema } from '@torenwacht/common/time';
import * as v from 'valibot';
import type { Database } from '../database/database';
import { errorSchema, HttpError } from '../http/errors';
import type { RoutePlugin } from '../http/typeProvider';
import { createIntegerSchema } from '../validation';
import { findIncident, listSerializedIncidents } from './incidentQueries';
import { createPollCache } from './pollCache';

const DEFAULT_LIMIT = '100';

const idSchema = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, "_" or "-"'),
);

const listQuerySchema = v.object({
  since: v.optional(
    v.pipe(
      timestampSchema,
      v.description('Only incidents with a later receivedAt.'),
      v.transform(timestamp => new Date(timestamp)),
    ),
  ),
  limit: v.optional(
    v.pipe(
      v.string(),
      v.description(`An integer from 1 to ${MAX_INCIDENT_COUNT}.`),
      createIntegerSchema(1, MAX_INCIDENT_COUNT),
    ),
    DEFAULT_LIMIT,
  ),
  q: v.optional(
    v.pipe(
      v.string(),
      v.description('Words that must all occur in the place or the texts.'),
      v.maxLength(
        MAX_QUERY_LENGTH,
        `must have at most ${MAX_QUERY_LENGTH} characters`,
      ),
      v.check(query => !query.includes('\0'), 'must not contain a NUL byte'),
    ),
  ),
  eventId: v.optional(idSchema),
});

interface ListRoute {
  Querystring: v.InferOutput<typeof listQuerySchema>;
  /** The JSON text of the list. */
  Reply: string;
}

export const incidentRoutes: RoutePlugin<{ database: Database }> = async (
  server,
  { database },
) => {
  const pollCache = createPollCache(database);

  server.get<ListRoute>(
    '/incidents',
    {
      schema: {
        summary: 'List incidents, the newest receivedAt first',
        querystring: listQuerySchema,
        response: { 200: v.array(incidentSchema), 400: errorSchema },
      },
    },
    async (request, reply) => {
      const { since, limit, eventId, q = '' } = request.query;
      const searchTerms = splitSearchTerms(q);
      const isPoll = searchTerms.length === 0 && eventId === undefined;
      const filter = { since, limit, eventId, searchTerms };
      const incidents = isPoll
        ? await pollCache.listIncidents(filter)
        : await listSerializedIncidents(database, filter);
      reply.type('application/json; charset=utf-8');
      return `[${incidents.map(({ json }) => json).join(',')}]`;
    },
  );

  server.get(
    '/incidents/:id',
    {
      schema: {
        summary: 'Get one incident',
        params: v.object({ id: idSchema }),
        response: { 200: incidentSchema, 400: errorSchema, 404: errorSchema },
      },
    },
    async request => {
      const { id } = request.params;
      const incident = await findIncident(database, id);
      if (!incident) {
        throw new HttpError(404, `No incident has id ${id}`);
      }
      return incident;
    },
  );
};
