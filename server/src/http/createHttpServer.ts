import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { constants } from 'node:zlib';
import type { Config } from '../config';
import { handleError, handleUnknownRoute } from './errors';
import { OPEN_API_OPTIONS } from './openApi';
import { compileSerializer, compileValidator } from './typeProvider';

const MAX_BODY_BYTES = 128 * 1024;
/** Compressing a poll with a few incidents takes longer than answering it. */
const MIN_COMPRESSED_BYTES = 8 * 1024;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const STARTUP_TIMEOUT_MS = MINUTE_MS;
const RATE_LIMIT_ADDRESS_COUNT = 50_000;

/** Creates a Fastify instance with the behaviour that all routes share. */
export async function createHttpServer(
  config: Config,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: logger,
    // A request log would hold client addresses and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    pluginTimeout: STARTUP_TIMEOUT_MS,
  });
  server.removeContentTypeParser('text/plain');
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  // A poll repeats its URL, so one cached response would hide new incidents.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  // A connection that is busy at shutdown would otherwise stay open afterwards.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });
  await server.register(swagger, OPEN_API_OPTIONS);
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    // One chunk holds 500 compressed incidents.
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 64 * 1024 },
    globalDecompression: false,
  });
  await server.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    cache: RATE_LIMIT_ADDRESS_COUNT,
  });
  server.setNotFoundHandler(
    { preHandler: server.rateLimit() },
    handleUnknownRoute,
  );
  return server;
}
