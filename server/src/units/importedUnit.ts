import type { Service } from '@torenwacht/common/incident';
import { normalizeText } from '@torenwacht/common/text';
import { FIRE_STATIONS } from '@torenwacht/common/unitTable';
import type { CapcodeEntry } from './capcodeList';
import type { ImportedUnit } from './unitQueries';

const GRONINGEN_CAPCODE_PREFIX = '04';
const VEHICLE_NUMBER_PATTERN = /\b\d{2}-\d{4}\b/;

/** Bridge keepers are paged by the ambulance control room. */
const DISCIPLINE_PATTERNS: { service: Service; pattern: RegExp }[] = [
  { service: 'fire', pattern: /^(brandweer|brw)/i },
  { service: 'ambulance', pattern: /^(amb|ghor|mka|brug)/i },
  { service: 'police', pattern: /^pol/i },
];

function getStationKey(name: string): string {
  return normalizeText(name.replaceAll('-', ' '));
}

const fireStationNamesByKey = new Map(
  FIRE_STATIONS.map(({ name }) => [getStationKey(name), name]),
);

/**
 * Users follow a station by name, so a Groningen station gets the bundled
 * spelling and a namesake in another region gets a qualifier.
 */
function getStationName({ capcode, region, station }: CapcodeEntry): string {
  const bundledName = fireStationNamesByKey.get(getStationKey(station));
  if (bundledName === undefined) {
    return station || region;
  }
  return capcode.startsWith(GRONINGEN_CAPCODE_PREFIX)
    ? bundledName
    : `${station} (${region || 'buiten Groningen'})`;
}

export function toImportedUnit(entry: CapcodeEntry): ImportedUnit {
  const { capcode, discipline, description } = entry;
  return {
    capcode,
    vehicleNumber: VEHICLE_NUMBER_PATTERN.exec(description)?.[0] ?? null,
    unitName: description,
    station: getStationName(entry),
    service:
      DISCIPLINE_PATTERNS.find(({ pattern }) => pattern.test(discipline))
        ?.service ?? 'unknown',
  };
}
