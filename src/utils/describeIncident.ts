import { listEscalationLabels } from '@torenwacht/common/escalation';
import type { Incident } from '@torenwacht/common/incident';
import { formatClockTime } from '@torenwacht/common/time';
import { decodeUnits, type UnitIndex } from '@torenwacht/common/units';
import i18n from '../i18n/i18n';
import { formatDate, getDayNumber } from './formatTime';

/** Joins the parts that are present. */
export function joinParts(
  parts: (string | false | null | undefined)[],
  separator: string,
): string {
  return parts.filter(Boolean).join(separator);
}

export function formatAddress({ street, siteName, place }: Incident): string {
  return joinParts([street ?? siteName, place], ', ');
}

/** Keeps "km 239,8" on one line. */
export function preventRoadMarkerWrap(text: string): string {
  return text.replace(', km ', ', km\u00A0');
}

export function hasHelicopter(
  incident: Incident,
  unitIndex: UnitIndex,
): boolean {
  return (
    incident.incidentType === 'helicopter' ||
    decodeUnits(incident, unitIndex).some(
      ({ unit }) => unit?.vehicleType === 'Helikopter',
    )
  );
}

/** Returns the text for the share sheet, with an absolute date. */
export function formatShareText(incident: Incident): string {
  const { priority, messageType } = incident;
  const dispatchedAtMs = Date.parse(incident.dispatchedAt);
  const heading = joinParts(
    [
      i18n.t(`services.${incident.service}`),
      priority !== null && i18n.t('incident.priority', { priority }),
      ...listEscalationLabels(incident),
      messageType !== 'dispatch' && i18n.t(`messageTypes.${messageType}`),
    ],
    ' · ',
  );
  const time = i18n.t('time.dateAndTime', {
    date: formatDate(getDayNumber(dispatchedAtMs), 'long'),
    time: formatClockTime(dispatchedAtMs),
  });
  return joinParts(
    [
      incident.readableText,
      formatAddress(incident),
      heading,
      time,
      i18n.t('detail.shareFooter'),
    ],
    '\n',
  );
}
