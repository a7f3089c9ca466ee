import {
  createAlertContext,
  decideAlert,
} from '@torenwacht/common/eligibility';
import { MAX_INCIDENT_COUNT } from '@torenwacht/common/incident';
import type { PushData } from '@torenwacht/common/pushData';
import type { UnitIndex } from '@torenwacht/common/units';
import type { Database } from '../database/database';
import { listIncidents } from '../incidents/incidentQueries';
import { listRecipients } from '../subscriptions/recipientQueries';
import { buildIncidentNotification } from './notification';
import type { DeliveryJob } from './queue/jobStore';
import type { PushGroup } from './sendPushes';

/** Returns the eligible subscribers of the job's batch, grouped by tone. */
export async function selectPushGroups(
  database: Database,
  { platform, incident, previousIncident, batch }: DeliveryJob,
  unitIndex: UnitIndex,
  now: Date,
): Promise<PushGroup[]> {
  const [recipients, eventIncidents] = await Promise.all([
    listRecipients(database, platform, batch),
    listIncidents(database, {
      eventId: incident.eventId,
      limit: MAX_INCIDENT_COUNT,
    }),
  ]);
  const contextInput = {
    // Subscribers hear an event in the order of arrival, not of dispatch.
    earlierIncidents: eventIncidents.filter(
      ({ receivedAt }) => receivedAt < incident.receivedAt,
    ),
    unitIndex,
    deliveryTimeMs: now.getTime(),
  };
  const context = createAlertContext({ ...contextInput, incident });
  const previousContext =
    previousIncident &&
    createAlertContext({ ...contextInput, incident: previousIncident });

  const groupsByTone = new Map<PushData['tone'], PushGroup>();
  for (const recipient of recipients) {
    const { alertFilter } = recipient;
    const decision = decideAlert(alertFilter, context);
    const wasEligible =
      previousContext && decideAlert(alertFilter, previousContext) !== 'none';
    if (decision === 'none' || wasEligible) {
      continue;
    }
    const tone = decision === 'audible' ? recipient.tone : 'silent';
    const group = groupsByTone.get(tone) ?? {
      notification: buildIncidentNotification(incident, tone),
      targets: [],
    };
    group.targets.push(recipient);
    groupsByTone.set(tone, group);
  }
  return [...groupsByTone.values()];
}
