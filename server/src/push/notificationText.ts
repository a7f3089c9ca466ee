import { listEscalationLabels } from '@torenwacht/common/escalation';
import type { Incident, MessageType } from '@torenwacht/common/incident';

const MESSAGE_TYPE_LABELS: Partial<Record<MessageType, string>> = {
  cancellation: 'Ingetrokken',
  exercise: 'Oefening',
  test: 'Test',
};

export const TEST_ALARM_TEXT = {
  title: 'Proefalarm',
  body: 'Meldingen van Torenwacht komen aan op deze telefoon.',
};

/** A message type replaces the priority, so that it does not read as an alarm. */
export function formatNotificationTitle(incident: Incident): string {
  const { priority, messageType, readableText } = incident;
  const priorityLabel = priority === null ? null : `Prio ${priority}`;
  const isMissingFromHeadline = (label: string | null): boolean =>
    label !== null && !readableText.toLowerCase().includes(label.toLowerCase());
  const prefix = MESSAGE_TYPE_LABELS[messageType] ?? priorityLabel;
  return [
    ...[prefix].filter(isMissingFromHeadline),
    readableText,
    ...listEscalationLabels(incident).filter(isMissingFromHeadline),
  ].join(' · ');
}

export function formatNotificationBody(incident: Incident): string {
  const { siteName, street, place, municipality } = incident;
  const parts = [siteName, street, place ?? municipality].filter(Boolean);
  return parts.length > 0 ? parts.join(', ') : 'Locatie onbekend';
}
