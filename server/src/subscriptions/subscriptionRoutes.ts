import {
  installReferenceSchema,
  subscriptionSchema,
} from '@torenwacht/common/subscription';
import { SECOND_MS } from '@torenwacht/common/time';
import * as v from 'valibot';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { errorSchema, HttpError } from '../http/errors';
import type { RoutePlugin } from '../http/typeProvider';
import type { PushService } from '../push/pushService';
import {
  deleteSubscription,
  findTestRecipient,
  reserveTestAlarm,
  saveSubscription,
} from './subscriptionQueries';

const TEST_ALARM_INTERVAL_SECONDS = 10;

export const subscriptionRoutes: RoutePlugin<{
  database: Database;
  clock: Clock;
  pushService: PushService;
}> = async (server, { database, clock, pushService }) => {
  server.put(
    '/subscription',
    {
      schema: {
        summary: 'Store or renew a subscription; an older updatedAt is ignored',
        body: subscriptionSchema,
        response: { 204: v.undefined(), 400: errorSchema },
      },
    },
    async (request, reply) => {
      await saveSubscription(database, request.body, clock.getCurrentDate());
      return reply.code(204).send();
    },
  );

  server.delete(
    '/subscription',
    {
      schema: {
        summary: 'Delete a subscription if it exists',
        body: installReferenceSchema,
        response: { 204: v.undefined(), 400: errorSchema },
      },
    },
    async (request, reply) => {
      await deleteSubscription(database, request.body.installId);
      return reply.code(204).send();
    },
  );

  server.post(
    '/subscription/test',
    {
      schema: {
        summary: 'Push a test alarm to one install',
        body: installReferenceSchema,
        response: {
          204: v.undefined(),
          400: errorSchema,
          404: errorSchema,
          429: errorSchema,
          503: errorSchema,
        },
      },
    },
    async (request, reply) => {
      const { installId } = request.body;
      const recipient = await findTestRecipient(database, installId);
      if (!recipient) {
        throw new HttpError(404, 'No subscription has this installId');
      }
      const { platform } = recipient;
      if (!pushService.platforms.includes(platform)) {
        throw new HttpError(503, `Platform ${platform} has no credentials`);
      }
      const isReserved = await reserveTestAlarm(
        database,
        recipient.id,
        clock.getCurrentDate(),
        TEST_ALARM_INTERVAL_SECONDS * SECOND_MS,
      );
      if (!isReserved) {
        reply.header('retry-after', TEST_ALARM_INTERVAL_SECONDS);
        throw new HttpError(
          429,
          `An install may request one test alarm per ${TEST_ALARM_INTERVAL_SECONDS} seconds`,
        );
      }

      const { status } = await pushService.sendTestAlarm(recipient);
      if (status === 'unregistered') {
        throw new HttpError(404, 'The pushToken is no longer registered');
      }
      if (status !== 'accepted') {
        throw new HttpError(
          503,
          `The push for platform ${platform} failed with result ${status}`,
        );
      }
      return reply.code(204).send();
    },
  );
};
