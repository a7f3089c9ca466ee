import { SECOND_MS } from '@torenwacht/common/time';
import type { FastifyInstance } from 'fastify';
import { Histogram, type Registry } from 'prom-client';

/** Times each response by route pattern; no label holds data from the client. */
export function registerRequestMetrics(
  registry: Registry,
  server: FastifyInstance,
): void {
  const requestDuration = new Histogram({
    name: 'torenwacht_http_request_duration_seconds',
    help: 'Time from the arrival of a request to the end of its response',
    labelNames: ['route', 'status'],
    buckets: [0.001, 0.005, 0.01, 0.03, 0.05, 0.1, 0.5, 1, 5],
    registers: [registry],
  });
  server.addHook('onResponse', (request, reply, done) => {
    requestDuration.observe(
      { route: request.routeOptions.url ?? 'none', status: reply.statusCode },
      reply.elapsedTime / SECOND_MS,
    );
    done();
  });
}
