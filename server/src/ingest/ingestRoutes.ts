import { hash, timingSafeEqual } from 'node:crypto';
import * as v from 'valibot';
import { errorSchema, HttpError } from '../http/errors';
import type { RoutePlugin } from '../http/typeProvider';
import { ingestResultSchema } from './ingestResult';
import type { IngestService } from './ingestService';

export const MAX_BODY_BYTES = 1024 * 1024;

interface IngestRouteOptions {
  ingestService: IngestService;
  ingestToken: string;
}

/** Compares digests, so that the time reveals neither content nor length. */
function isExpectedToken(authorization: string, expected: string): boolean {
  const token = /^Bearer +(.+)$/i.exec(authorization)?.[1] ?? '';
  return timingSafeEqual(
    hash('sha256', token, 'buffer'),
    hash('sha256', expected, 'buffer'),
  );
}

export const ingestRoutes: RoutePlugin<IngestRouteOptions> = async (
  server,
  { ingestService, ingestToken },
) => {
  // Fastify's own text parser refuses the whole body for one invalid byte.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    'text/plain',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body.toString()),
  );
  server.addContentTypeParser('*', (_request, _body, done) =>
    done(new HttpError(415, 'Content-Type must be text/plain')),
  );

  server.post(
    '/ingest',
    {
      bodyLimit: MAX_BODY_BYTES,
      // A backlog must not wait, and a wrong token is refused just as cheaply.
      config: { rateLimit: false },
      // onRequest runs before the body is read.
      onRequest: async (request, reply) => {
        if (
          !isExpectedToken(request.headers.authorization ?? '', ingestToken)
        ) {
          reply.header('www-authenticate', 'Bearer');
          throw new HttpError(
            401,
            'Authorization must be "Bearer" followed by INGEST_TOKEN',
          );
        }
      },
      schema: {
        summary: 'Store receiver lines',
        description:
          'Takes up to 1 MB of multimon-ng output and answers after the commit. Repeating a request is harmless.',
        security: [{ ingestToken: [] }],
        consumes: ['text/plain'],
        body: v.string('must be text/plain receiver lines'),
        response: {
          200: ingestResultSchema,
          401: errorSchema,
          413: errorSchema,
          415: errorSchema,
        },
      },
    },
    request => ingestService.ingestReceiverLines(request.body),
  );
};
