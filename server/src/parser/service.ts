import type { IncidentService, Service } from '@torenwacht/common/incident';
import { isGroupCapcode, type UnitIndex } from '@torenwacht/common/units';
import type { MessageLayout } from './messageLayout';

type ServicePatterns = [RegExp, Service][];

const SERVICES_BY_CAPCODE_RANGE: ServicePatterns = [
  [/^040[01]/, 'fire'],
  [/^04(02|2[01])/, 'ambulance'],
  [/^0430/, 'police'],
];

const SERVICES_BY_WORDING: ServicePatterns = [
  [/\b(brandweer|brw|mkb|01-?\d{4})\b/i, 'fire'],
  [/\b(ambu|ambulance|mka)\b/i, 'ambulance'],
  [/\b(politie|aanrijding)\b/i, 'police'],
];

function matchService(
  patterns: ServicePatterns,
  text: string,
): Service | undefined {
  return patterns.find(([pattern]) => pattern.test(text))?.[1];
}

/** Returns the service of a form that no other service uses. */
function findFormService(layout: MessageLayout): Service | undefined {
  if (layout.talkGroup !== null) {
    return 'fire';
  }
  if (layout.priorityCode?.service === 'ambulance') {
    return 'ambulance';
  }
  const isClassPath = layout.isPoliceForm && layout.text.includes('/');
  return isClassPath && layout.incidentClass?.service !== 'fire'
    ? 'police'
    : undefined;
}

function listCapcodeServices(
  capcodes: string[],
  unitIndex: UnitIndex,
): IncidentService[] {
  return capcodes
    .filter(capcode => !isGroupCapcode(capcode))
    .flatMap(
      capcode =>
        unitIndex.get(capcode)?.service ??
        matchService(SERVICES_BY_CAPCODE_RANGE, capcode) ??
        [],
    );
}

/** Decides by the message's form, then its capcodes, then its wording. */
export function parseService(
  layout: MessageLayout,
  capcodes: string[],
  unitIndex: UnitIndex,
): IncidentService {
  const capcodeServices = listCapcodeServices(capcodes, unitIndex);
  const textService =
    layout.priorityCode?.service ??
    layout.incidentClass?.service ??
    matchService(SERVICES_BY_WORDING, layout.text);
  return (
    findFormService(layout) ??
    capcodeServices.find(service => service === textService) ??
    capcodeServices[0] ??
    textService ??
    'unknown'
  );
}
