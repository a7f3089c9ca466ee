import * as v from 'valibot';
import { incidentServiceSchema, type Incident } from './incident';
import { normalizeText } from './text';

export const unitCodeSchema = v.object({
  /** Seven digits; null for a vehicle without a capcode of its own. */
  capcode: v.nullable(v.string()),
  /** In the form 01-1831; null for a unit that is not a vehicle. */
  vehicleNumber: v.nullable(v.string()),
  unitName: v.string(),
  station: v.string(),
  service: incidentServiceSchema,
  vehicleType: v.nullable(v.string()),
});

export type UnitCode = v.InferOutput<typeof unitCodeSchema>;

/** Units by capcode and by vehicle number; the two key formats never collide. */
export type UnitIndex = ReadonlyMap<string, UnitCode>;

export interface DecodedUnit {
  /** The vehicle number or capcode in the message. */
  code: string;
  codeType: 'vehicleNumber' | 'capcode';
  /** Null when the table lacks `code`. */
  unit: UnitCode | null;
}

type UnitCodes = Pick<Incident, 'capcodes' | 'vehicleNumbers'>;

/** Where rows share a capcode or a vehicle number, the first row wins. */
export function createUnitIndex(units: readonly UnitCode[]): UnitIndex {
  const index = new Map<string, UnitCode>();
  for (const unit of units) {
    for (const code of [unit.capcode, unit.vehicleNumber]) {
      if (code !== null && !index.has(code)) {
        index.set(code, unit);
      }
    }
  }
  return index;
}

/** Whether `capcode` is a temporary FLEX group address, which names no unit. */
export function isGroupCapcode(capcode: string): boolean {
  return capcode >= '2029568' && capcode <= '2029583';
}

/** Lists the vehicles, then the capcodes that name none of those vehicles. */
export function decodeUnits(
  { capcodes, vehicleNumbers }: UnitCodes,
  unitIndex: UnitIndex,
): DecodedUnit[] {
  const decodeCodes = (
    codes: string[],
    codeType: DecodedUnit['codeType'],
  ): DecodedUnit[] =>
    codes.map(code => ({ code, codeType, unit: unitIndex.get(code) ?? null }));

  const otherCapcodes = capcodes.filter(capcode => {
    const vehicleNumber = unitIndex.get(capcode)?.vehicleNumber;
    const isListed = vehicleNumber && vehicleNumbers.includes(vehicleNumber);
    return !isListed && !isGroupCapcode(capcode);
  });
  return [
    ...decodeCodes(vehicleNumbers, 'vehicleNumber'),
    ...decodeCodes(otherCapcodes, 'capcode'),
  ];
}

/** Returns the normalized names of the fire stations that the codes call. */
export function getStationKeys(
  { capcodes, vehicleNumbers }: UnitCodes,
  unitIndex: UnitIndex,
): string[] {
  const stationNames = [...vehicleNumbers, ...capcodes].flatMap(code => {
    const unit = unitIndex.get(code);
    return unit?.service === 'fire' ? [unit.station] : [];
  });
  return [...new Set(stationNames)].map(normalizeText);
}
