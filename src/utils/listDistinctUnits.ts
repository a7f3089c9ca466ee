import type { Incident } from '@torenwacht/common/incident';
import {
  decodeUnits,
  type DecodedUnit,
  type UnitIndex,
} from '@torenwacht/common/units';

function formatUnitName({ code, unit }: DecodedUnit): string {
  return unit ? `${unit.unitName} ${unit.station}`.trim() : code;
}

/**
 * Decodes the units, unknown codes last, without a capcode that reads the same
 * as an earlier unit.
 */
export function listDistinctUnits(
  incident: Incident,
  unitIndex: UnitIndex,
): DecodedUnit[] {
  const units = decodeUnits(incident, unitIndex);
  const names = units.map(formatUnitName);
  return units
    .filter(
      (unit, index) =>
        unit.codeType === 'vehicleNumber' ||
        names.indexOf(formatUnitName(unit)) === index,
    )
    .sort((first, second) => Number(!first.unit) - Number(!second.unit));
}
