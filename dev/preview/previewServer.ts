import path from 'node:path';
import fastifyHttpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import type { PreviewPushSender } from './previewPushSender';

const ICON_PACKAGE_DIRECTORY = path.dirname(
  require.resolve('@react-native-vector-icons/material-design-icons/package.json'),
);

const DIRECTORIES_BY_PREFIX = {
  '/': path.join(__dirname, 'public'),
  '/assets/': path.join(__dirname, '../../src/assets'),
  '/icons/': path.join(ICON_PACKAGE_DIRECTORY, 'fonts'),
};

interface PreviewServerOptions {
  apiUrl: string;
  metroUrl: string;
  pushSender: PreviewPushSender;
}

/** Serves pages, bundles and the API from one origin, so the API needs no CORS. */
export function createPreviewServer({
  apiUrl,
  metroUrl,
  pushSender,
}: PreviewServerOptions): FastifyInstance {
  const server = Fastify({ forceCloseConnections: true });

  for (const [prefix, root] of Object.entries(DIRECTORIES_BY_PREFIX)) {
    server.register(fastifyStatic, {
      prefix,
      root,
      extensions: ['html'],
      decorateReply: false,
    });
  }
  server.register(fastifyHttpProxy, { prefix: '/api', upstream: apiUrl });
  server.register(fastifyHttpProxy, {
    prefix: '/dev/preview',
    rewritePrefix: '/dev/preview',
    upstream: metroUrl,
  });
  server.get<{ Params: { pushToken: string } }>(
    '/push/:pushToken',
    (request, reply) => {
      reply.hijack();
      pushSender.addStream(request.params.pushToken, reply.raw);
    },
  );
  return server;
}
