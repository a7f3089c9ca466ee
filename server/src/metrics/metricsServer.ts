import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** Serves `registry` and the process metrics, apart from the public API. */
export function createMetricsServer(
  registry: Registry,
  logger: FastifyBaseLogger,
): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  const server = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
  });
  server.get('/metrics', async (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  return server;
}
