import fastifyEtag from '@fastify/etag';
import { unitCodeSchema } from '@torenwacht/common/units';
import type { FastifyPluginAsync } from 'fastify';
import * as v from 'valibot';
import type { UnitCatalog } from './unitCatalog';

export const unitRoutes: FastifyPluginAsync<{
  unitCatalog: UnitCatalog;
}> = async (server, { unitCatalog }) => {
  // Answers 304 when If-None-Match equals the ETag that the handler sets.
  await server.register(fastifyEtag);

  server.get(
    '/units',
    {
      schema: {
        summary: 'List the bundled and the imported units',
        response: { 200: v.array(unitCodeSchema), 304: v.undefined() },
      },
    },
    async (_request, reply) => {
      const { json, etag } = await unitCatalog.refreshTable();
      reply
        .type('application/json')
        .headers({ etag, 'cache-control': 'no-cache' });
      return json;
    },
  );
};
