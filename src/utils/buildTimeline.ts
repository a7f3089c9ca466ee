import {
  isEscalation,
  listEscalationLabels,
} from '@torenwacht/common/escalation';
import type { Incident } from '@torenwacht/common/incident';
import {
  decodeUnits,
  type DecodedUnit,
  type UnitIndex,
} from '@torenwacht/common/units';
import { FIRE_STATIONS } from '@torenwacht/common/unitTable';
import i18n from '../i18n/i18n';
import { hasHelicopter } from './describeIncident';

export interface TimelineEntry {
  incident: Incident;
  title: string;
  description: string;
}

const MAX_VEHICLE_NAME_COUNT = 3;

function listCodes({ vehicleNumbers, capcodes }: Incident): string[] {
  return vehicleNumbers.length > 0 ? vehicleNumbers : capcodes;
}

function getTitle(
  incident: Incident,
  earlierIncidents: Incident[],
  unitIndex: UnitIndex,
): string {
  const { messageType, service } = incident;
  if (messageType !== 'dispatch') {
    return i18n.t(`messageTypes.${messageType}`);
  }
  if (!earlierIncidents.some(earlier => earlier.messageType === 'dispatch')) {
    return i18n.t('timeline.firstAlarm');
  }
  if (isEscalation(incident, earlierIncidents)) {
    const earlierLabels = earlierIncidents.flatMap(listEscalationLabels);
    const level = listEscalationLabels(incident)
      .filter(label => !earlierLabels.includes(label))
      .join(', ');
    return i18n.t('timeline.escalation', { level });
  }
  if (hasHelicopter(incident, unitIndex)) {
    return i18n.t('timeline.helicopter');
  }
  if (earlierIncidents.every(earlier => earlier.service !== service)) {
    return i18n.t(`timeline.addedService.${service}`);
  }
  const earlierCodes = earlierIncidents.flatMap(listCodes);
  return listCodes(incident).every(code => earlierCodes.includes(code))
    ? i18n.t('timeline.repeatedAlarm')
    : i18n.t('timeline.addedUnits');
}

/** Adds the station only if it is a fire station, not a region or an airfield. */
function formatVehicleName({ code, unit }: DecodedUnit): string {
  if (!unit) {
    return code;
  }
  return FIRE_STATIONS.some(({ name }) => name === unit.station)
    ? `${unit.unitName} ${unit.station}`
    : unit.unitName;
}

function getDescription(incident: Incident, unitIndex: UnitIndex): string {
  if (incident.messageType === 'cancellation') {
    return i18n.t('timeline.cancellationNote');
  }
  const vehicleNames = decodeUnits(incident, unitIndex)
    .filter(({ codeType }) => codeType === 'vehicleNumber')
    .map(formatVehicleName);
  const names = vehicleNames.slice(0, MAX_VEHICLE_NAME_COUNT).join(', ');
  const count = vehicleNames.length - MAX_VEHICLE_NAME_COUNT;
  return count > 0
    ? i18n.t('timeline.moreVehicles', { names, count })
    : names || incident.readableText;
}

/** Describes each message of one event. Input and output are newest first. */
export function buildTimeline(
  eventIncidents: Incident[],
  unitIndex: UnitIndex,
): TimelineEntry[] {
  return eventIncidents.map((incident, index) => ({
    incident,
    title: getTitle(incident, eventIncidents.slice(index + 1), unitIndex),
    description: getDescription(incident, unitIndex),
  }));
}
