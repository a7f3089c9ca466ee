import { adReportSchema, adSchema, type Ad } from '@torenwacht/common/ads';
import * as v from 'valibot';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { errorSchema, HttpError } from '../http/errors';
import type { RoutePlugin } from '../http/typeProvider';
import { addAdReport } from './adReportQueries';

const MAX_REPORTS_PER_MINUTE = 30;

interface AdRouteOptions {
  ads: Ad[];
  database: Database;
  clock: Clock;
}

export const adRoutes: RoutePlugin<AdRouteOptions> = async (
  server,
  { ads, database, clock },
) => {
  server.get(
    '/ads',
    {
      schema: {
        summary: 'List the ads, which are the same for every user',
        response: { 200: v.array(adSchema) },
      },
    },
    async () => ads,
  );

  server.post(
    '/ads/report',
    {
      config: { rateLimit: { max: MAX_REPORTS_PER_MINUTE } },
      schema: {
        summary: 'Report an ad to the operator',
        body: adReportSchema,
        response: { 204: v.undefined(), 400: errorSchema, 404: errorSchema },
      },
    },
    async (request, reply) => {
      const report = request.body;
      if (!ads.some(({ id }) => id === report.adId)) {
        throw new HttpError(404, `No ad has adId ${report.adId}`);
      }
      await addAdReport(database, report, clock.getCurrentDate());
      request.log.info(report, 'A user reported an ad');
      reply.code(204);
    },
  );
};
