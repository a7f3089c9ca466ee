import { randomUUID } from 'node:crypto';
import type { Incident } from '@torenwacht/common/incident';
import type { PushData } from '@torenwacht/common/pushData';
import { MINUTE_MS } from '@torenwacht/common/time';
import type { Tone } from '@torenwacht/common/tones';
import { buildApnsPayload } from './apns/apnsPayload';
import {
  formatNotificationBody,
  formatNotificationTitle,
  TEST_ALARM_TEXT,
} from './notificationText';
import type { PushNotification } from './pushSender';

/** The limit of both APNs and FCM. */
const MAX_PAYLOAD_BYTES = 4096;
const MAX_INCIDENT_AGE_MS = 15 * MINUTE_MS;
const TEST_ALARM_TTL_MS = MINUTE_MS;
const INITIAL_TRUNCATION_LENGTH = 1024;
/** A capcode or a vehicle number with its separator. */
const UNIT_CODE_LENGTH = 8;

/** Returns the time after which `incident` is no longer pushed. */
export function getPushExpiry({ dispatchedAt }: Incident): Date {
  return new Date(Date.parse(dispatchedAt) + MAX_INCIDENT_AGE_MS);
}

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
}

/** Limits each field that grows with the message to `maxLength` characters. */
function truncateIncident(incident: Incident, maxLength: number): Incident {
  const { place, street, siteName } = incident;
  const maxCodeCount = maxLength / UNIT_CODE_LENGTH;
  return {
    ...incident,
    rawText: truncateText(incident.rawText, maxLength),
    readableText: truncateText(incident.readableText, maxLength),
    place: place && truncateText(place, maxLength),
    street: street && truncateText(street, maxLength),
    siteName: siteName && truncateText(siteName, maxLength),
    capcodes: incident.capcodes.slice(0, maxCodeCount),
    vehicleNumbers: incident.vehicleNumbers.slice(0, maxCodeCount),
  };
}

function buildPushData(incident: Incident, tone: PushData['tone']): PushData {
  return {
    notificationId: incident.id,
    threadId: incident.eventId,
    title: formatNotificationTitle(incident),
    body: formatNotificationBody(incident),
    tone,
    incident: JSON.stringify(incident),
  };
}

/** The APNs payload contains all of the FCM data, so it is the larger one. */
function exceedsPayloadLimit(data: PushData): boolean {
  const payload = JSON.stringify(buildApnsPayload(data));
  return Buffer.byteLength(payload) > MAX_PAYLOAD_BYTES;
}

export function buildIncidentNotification(
  incident: Incident,
  tone: PushData['tone'],
): PushNotification {
  let data = buildPushData(incident, tone);
  let maxLength = INITIAL_TRUNCATION_LENGTH;
  while (exceedsPayloadLimit(data) && maxLength >= 1) {
    data = buildPushData(truncateIncident(incident, maxLength), tone);
    maxLength /= 2;
  }
  return { data, expiresAt: getPushExpiry(incident) };
}

export function buildTestNotification(tone: Tone, now: Date): PushNotification {
  const id = randomUUID();
  return {
    data: { notificationId: id, threadId: id, ...TEST_ALARM_TEXT, tone },
    expiresAt: new Date(now.getTime() + TEST_ALARM_TTL_MS),
  };
}
