import { healthSchema } from '@torenwacht/common/health';
import { SECOND_MS, timestampSchema } from '@torenwacht/common/time';
import * as v from 'valibot';
import type { Clock } from '../clock';
import { coalesceCalls } from '../coalesceCalls';
import type { Database } from '../database/database';
import type { RoutePlugin } from '../http/typeProvider';
import { listSourceStatuses } from '../ingest/sourceStatus';
import type { PushService } from '../push/pushService';
import { rejectAfterTimeout } from '@torenwacht/common/rejectAfterTimeout';

const DATABASE_TIMEOUT_MS = 4 * SECOND_MS;

const serverHealthSchema = v.object({
  ...healthSchema.entries,
  /** Shows a stalled feed beside a working receiver; the newest is first. */
  sources: v.array(
    v.object({
      source: v.picklist(['receiver', 'feed']),
      lastMessageAt: timestampSchema,
    }),
  ),
});

type ServerHealth = v.InferOutput<typeof serverHealthSchema>;

interface HealthRouteOptions {
  database: Database;
  pushService: PushService;
  clock: Clock;
  receptionTimeoutMs: number;
}

async function queryHealth({
  database,
  pushService,
  clock,
  receptionTimeoutMs,
}: HealthRouteOptions): Promise<ServerHealth> {
  const [sourceStatuses, failingPushPlatforms] = await Promise.all([
    listSourceStatuses(database),
    pushService.listFailingPlatforms(),
  ]);
  const isReceiving = sourceStatuses.some(
    ({ lastMessageAt }) =>
      clock.getCurrentDate().getTime() - lastMessageAt.getTime() <=
      receptionTimeoutMs,
  );
  const sources = sourceStatuses.map(({ source, lastMessageAt }) => ({
    source,
    lastMessageAt: lastMessageAt.toISOString(),
  }));
  return {
    database: 'up',
    lastMessageAt: sources[0]?.lastMessageAt ?? null,
    reception: isReceiving ? 'up' : 'down',
    pushPlatforms: pushService.platforms,
    failingPushPlatforms,
    sources,
  };
}

export const healthRoutes: RoutePlugin<HealthRouteOptions> = async (
  server,
  options,
) => {
  const outageHealth: ServerHealth = {
    database: 'down',
    lastMessageAt: null,
    reception: 'down',
    pushPlatforms: options.pushService.platforms,
    failingPushPlatforms: [],
    sources: [],
  };
  const getHealth = coalesceCalls(() =>
    rejectAfterTimeout(queryHealth(options), DATABASE_TIMEOUT_MS).catch(
      () => outageHealth,
    ),
  );

  server.get(
    '/health',
    {
      schema: {
        summary: 'Get the state of the database, the sources and push delivery',
        response: { 200: serverHealthSchema, 503: serverHealthSchema },
      },
    },
    async (_request, reply) => {
      const health = await getHealth();
      reply.code(health.database === 'up' ? 200 : 503);
      return health;
    },
  );
};
