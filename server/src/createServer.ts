import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@torenwacht/common/time';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { adRoutes } from './ads/adRoutes';
import { loadAds } from './ads/loadAds';
import type { Clock } from './clock';
import type { Config } from './config';
import { createDatabase } from './database/database';
import { healthRoutes } from './health/healthRoutes';
import { createHttpServer } from './http/createHttpServer';
import { incidentRoutes } from './incidents/incidentRoutes';
import { createIncidentWriter } from './incidents/incidentWriter';
import { createFeedPoller } from './ingest/feed/feedPoller';
import { ingestRoutes } from './ingest/ingestRoutes';
import { createIngestService } from './ingest/ingestService';
import { registerDatabaseMetrics } from './metrics/databaseMetrics';
import { registerRequestMetrics } from './metrics/requestMetrics';
import { createPeriodicTask } from './periodicTask';
import type { PushSenders } from './push/pushSender';
import { createPushService } from './push/pushService';
import { deleteExpiredData } from './retention/retention';
import { subscriptionRoutes } from './subscriptions/subscriptionRoutes';
import { createUnitCatalog } from './units/unitCatalog';
import { unitRoutes } from './units/unitRoutes';

const UNIT_REFRESH_INTERVAL_MS = 5 * SECOND_MS;
const RETENTION_INTERVAL_MS = HOUR_MS;

export interface ServerOptions {
  /** Connects to a migrated database. The caller ends it. */
  pool: Pool;
  /** The caller closes them. */
  pushSenders: PushSenders;
  clock: Clock;
  config: Config;
  logger: Logger;
  metricsRegistry?: Registry;
}

interface BackgroundTask {
  start(): void | Promise<void>;
  stop(): Promise<void>;
}

interface AssembledServer {
  server: FastifyInstance;
  /** In start order. */
  backgroundTasks: BackgroundTask[];
}

/** Connects the services and the routes without using the database. */
export async function assembleServer({
  pool,
  pushSenders,
  clock,
  config,
  logger,
  metricsRegistry = new Registry(),
}: ServerOptions): Promise<AssembledServer> {
  const ads = await loadAds(config.ADS_FILE);
  const database = createDatabase(pool);
  const unitCatalog = createUnitCatalog(database);
  const { getUnitIndex } = unitCatalog;
  const pushService = createPushService({
    pool,
    database,
    pushSenders,
    clock,
    logger,
    getUnitIndex,
    metricsRegistry,
  });
  const incidentWriter = createIncidentWriter({
    database,
    clock,
    deliveryQueue: pushService,
  });
  const ingestService = createIngestService({
    database,
    incidentWriter,
    getUnitIndex,
    clock,
  });

  const server = await createHttpServer(config, logger);
  registerRequestMetrics(metricsRegistry, server);
  registerDatabaseMetrics(metricsRegistry, database, clock);
  await server
    .register(incidentRoutes, { database })
    .register(unitRoutes, { unitCatalog })
    .register(subscriptionRoutes, { database, clock, pushService })
    .register(adRoutes, { ads, database, clock })
    .register(ingestRoutes, { ingestService, ingestToken: config.INGEST_TOKEN })
    .register(healthRoutes, {
      database,
      pushService,
      clock,
      receptionTimeoutMs: config.RECEPTION_TIMEOUT_MINUTES * MINUTE_MS,
    });

  const backgroundTasks: BackgroundTask[] = [
    createPeriodicTask({
      name: 'Unit refresh',
      intervalMs: UNIT_REFRESH_INTERVAL_MS,
      runTask: unitCatalog.refreshTable,
      logger,
    }),
    createPeriodicTask({
      name: 'Retention',
      intervalMs: RETENTION_INTERVAL_MS,
      runTask: () => deleteExpiredData(database, clock.getCurrentDate()),
      logger,
    }),
    pushService,
  ];
  const feedUrl = config.RSS_FEED_URL;
  if (feedUrl) {
    backgroundTasks.push(
      createFeedPoller({ feedUrl, ingestService, clock, logger }),
    );
  }
  return { server, backgroundTasks };
}

/** Builds the API. Its background tasks run from `ready()` until `close()`. */
export async function createServer(
  options: ServerOptions,
): Promise<FastifyInstance> {
  const { server, backgroundTasks } = await assembleServer(options);
  // Fastify runs onClose hooks in reverse order.
  for (const task of backgroundTasks) {
    server.addHook('onReady', async () => task.start());
    server.addHook('onClose', async () => task.stop());
  }
  return server;
}
