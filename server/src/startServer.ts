import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { createServer } from './createServer';
import { createPool } from './database/pool';
import { prepareDatabase } from './database/prepareDatabase';
import { startListening } from './http/listen';
import { createMetricsServer } from './metrics/metricsServer';
import type { PushSenders } from './push/pushSender';

interface StartOptions {
  config: Config;
  pushSenders: PushSenders;
  logger: Logger;
  clock?: Clock;
}

export interface RunningServer {
  url: string;
  /** Null when METRICS_PORT is unset. */
  metricsUrl: string | null;
  /** Finishes the requests and the jobs in progress, then disconnects. */
  close(): Promise<void>;
}

/** Migrates the database, then serves the API and the metrics. */
export async function startServer({
  config,
  pushSenders,
  logger,
  clock = systemClock,
}: StartOptions): Promise<RunningServer> {
  await prepareDatabase(config.DATABASE_URL, logger);
  const pool = createPool(config.DATABASE_URL, logger);
  const metricsRegistry = new Registry();
  const apiServer = await createServer({
    pool,
    pushSenders,
    clock,
    config,
    logger,
    metricsRegistry,
  });
  let metricsServer: FastifyInstance | undefined;

  async function startMetricsServer(): Promise<string | null> {
    if (config.METRICS_PORT === undefined) {
      return null;
    }
    metricsServer = createMetricsServer(metricsRegistry, logger);
    return startListening(metricsServer, {
      name: 'Metrics',
      host: config.METRICS_HOST,
      port: config.METRICS_PORT,
      variableNames: 'METRICS_PORT or METRICS_HOST',
    });
  }

  async function closeResources(): Promise<void> {
    await metricsServer?.close();
    await apiServer.close();
    await pool.end();
  }

  try {
    const url = await startListening(apiServer, {
      name: 'API',
      host: config.HOST,
      port: config.PORT,
      variableNames: 'PORT or HOST',
    });
    return {
      url,
      metricsUrl: await startMetricsServer(),
      close: closeResources,
    };
  } catch (error) {
    await closeResources();
    throw error;
  }
}
