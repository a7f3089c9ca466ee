import type { PushData } from '@torenwacht/common/pushData';
import { buildIncident } from '../fixtures/buildIncident';

/** Builds the push data of an event's first message. */
export function buildPushData(overrides: Partial<PushData> = {}): PushData {
  const { notificationId = 'incident-1' } = overrides;
  return {
    notificationId,
    threadId: notificationId,
    title: 'Prio 2 · Buitenbrand',
    body: 'Tammingasingel, Winsum',
    tone: 'station',
    incident: JSON.stringify(buildIncident({ id: notificationId })),
    ...overrides,
  };
}
