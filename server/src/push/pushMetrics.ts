import type PgBoss from 'pg-boss';
import { Counter, Gauge, Histogram, type Registry } from 'prom-client';

const LATENCY_BUCKETS_SECONDS = [
  0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 300, 900,
];

export interface PushMetrics {
  results: Counter<'platform' | 'result'>;
  latency: Histogram<'platform'>;
}

export function createPushMetrics(
  registry: Registry,
  jobStore: PgBoss,
  queueNames: string[],
): PushMetrics {
  const queueDepth = new Gauge({
    name: 'torenwacht_push_queue_depth',
    help: 'Unfinished delivery jobs of all processes; absent during a database outage',
    labelNames: ['queue'],
    registers: [],
    async collect() {
      this.reset();
      await Promise.allSettled(
        queueNames.map(async queue => {
          const options = { before: 'completed' } as const;
          this.set({ queue }, await jobStore.getQueueSize(queue, options));
        }),
      );
    },
  });
  registry.registerMetric(queueDepth);

  return {
    results: new Counter({
      name: 'torenwacht_push_results_total',
      help: 'Push attempts by result',
      labelNames: ['platform', 'result'],
      registers: [registry],
    }),
    latency: new Histogram({
      name: 'torenwacht_push_latency_seconds',
      help: "Time from an incident's receivedAt until the provider accepted a batch",
      labelNames: ['platform'],
      buckets: LATENCY_BUCKETS_SECONDS,
      registers: [registry],
    }),
  };
}
