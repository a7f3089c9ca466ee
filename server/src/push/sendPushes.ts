import type { PushPlatform } from '@torenwacht/common/subscription';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import {
  deleteUnregisteredTokens,
  updateLastPushDate,
  type Recipient,
} from '../subscriptions/recipientQueries';
import { setPlatformFailing } from './failingPlatforms';
import type { PushMetrics } from './pushMetrics';
import type { PushNotification, PushSenders, SendResult } from './pushSender';

const MISSING_RESULT: SendResult = {
  status: 'configurationFault',
  reason: 'no sender returned a result',
};

const FAILURE_MESSAGES = {
  retry: 'The push provider failed temporarily',
  rejected:
    'The push provider rejected tokens; if it accepts none, check APNS_ENVIRONMENT, APNS_TOPIC or FCM_SERVICE_ACCOUNT_FILE',
  configurationFault:
    'Pushes failed on a configuration fault; check the APNS_ or FCM_ variables',
};

export interface SendDependencies {
  database: Database;
  pushSenders: PushSenders;
  clock: Clock;
  logger: Logger;
  metrics: PushMetrics;
}

type PushTarget = Pick<Recipient, 'id' | 'pushToken'>;

export interface PushGroup {
  notification: PushNotification;
  targets: PushTarget[];
}

export interface PushOutcome {
  target: PushTarget;
  result: SendResult;
}

export function listIdsWithStatus(
  outcomes: PushOutcome[],
  status: SendResult['status'],
): string[] {
  return outcomes
    .filter(({ result }) => result.status === status)
    .map(({ target }) => target.id);
}

/** Counts the results, and logs one line for each kind of failure. */
function reportOutcomes(
  { logger, metrics }: SendDependencies,
  platform: PushPlatform,
  outcomes: PushOutcome[],
): void {
  const results = outcomes.map(outcome => outcome.result);
  for (const status of new Set(results.map(result => result.status))) {
    const matches = results.filter(result => result.status === status);
    metrics.results.inc({ platform, result: status }, matches.length);
    if (status !== 'accepted' && status !== 'unregistered') {
      const reasons = matches.map(
        result => 'reason' in result && result.reason,
      );
      logger[status === 'configurationFault' ? 'error' : 'warn'](
        { platform, pushCount: matches.length, reasons: [...new Set(reasons)] },
        FAILURE_MESSAGES[status],
      );
    }
  }
}

async function storeOutcomes(
  database: Database,
  platform: PushPlatform,
  outcomes: PushOutcome[],
  sentAt: Date,
): Promise<void> {
  const unregisteredTokens = outcomes.flatMap(({ target, result }) =>
    result.status === 'unregistered'
      ? [{ ...target, unregisteredAt: result.unregisteredAt ?? sentAt }]
      : [],
  );
  await deleteUnregisteredTokens(database, unregisteredTokens);

  const acceptedIds = listIdsWithStatus(outcomes, 'accepted');
  const hasProviderFault = outcomes.some(({ result }) =>
    ['retry', 'configurationFault'].includes(result.status),
  );
  if (acceptedIds.length > 0) {
    await updateLastPushDate(database, acceptedIds, sentAt);
    await setPlatformFailing(database, platform, false);
  } else if (hasProviderFault) {
    await setPlatformFailing(database, platform, true);
  }
}

/** Makes one attempt for each target, and records what the provider answered. */
export async function sendPushes(
  dependencies: SendDependencies,
  platform: PushPlatform,
  groups: PushGroup[],
): Promise<PushOutcome[]> {
  const { database, pushSenders, clock } = dependencies;
  const sentAt = clock.getCurrentDate();
  const groupOutcomes = await Promise.all(
    groups.map(async ({ notification, targets }) => {
      const results = await pushSenders[platform]?.sendNotification(
        notification,
        targets.map(target => target.pushToken),
      );
      return targets.map((target, index) => ({
        target,
        result: results?.[index] ?? MISSING_RESULT,
      }));
    }),
  );
  const outcomes = groupOutcomes.flat();
  reportOutcomes(dependencies, platform, outcomes);
  await storeOutcomes(database, platform, outcomes, sentAt);
  return outcomes;
}
