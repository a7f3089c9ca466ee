import { isHelicopterCode } from './capcodes';
import type { MessageLayout } from './messageLayout';
import { getKey, type Token } from './tokens';
import { REFERENCE_WORDS } from './vocabulary/keywords';

/** A bit error can append characters to the last number: "011831k4". */
const FIRE_VEHICLE_PATTERN = /^(\d\d)-?(\d{4})(?:[a-z].?)?$/;
const DASHED_VEHICLE_PATTERN = /^(\d\d)-(\d{4})$/;
const MEDICAL_VEHICLE_PATTERN = /^(\d\d)-?(\d{3})$/;

export function isGroningenVehicle(vehicleNumber: string): boolean {
  return vehicleNumber.startsWith('01-');
}

function listMatchingNumbers(tokens: Token[], pattern: RegExp): string[] {
  return tokens
    .filter(
      ({ key }, index) =>
        pattern.test(key) && !REFERENCE_WORDS.has(getKey(tokens, index - 1)),
    )
    .map(({ key }) => key.replace(pattern, '$1-$2'));
}

/** Ride numbers have five digits too, so only known series count. */
function listMedicalVehicles({ tokens, bodyIndex }: MessageLayout): string[] {
  return listMatchingNumbers(
    tokens.slice(0, bodyIndex + 1),
    MEDICAL_VEHICLE_PATTERN,
  ).filter(number => isGroningenVehicle(number) || isHelicopterCode(number));
}

function listFireVehicles({ tokens, priorityCode }: MessageLayout): string[] {
  const hasRideNumbers = priorityCode?.service === 'ambulance';
  return listMatchingNumbers(
    tokens,
    hasRideNumbers ? DASHED_VEHICLE_PATTERN : FIRE_VEHICLE_PATTERN,
  );
}

export function parseVehicleNumbers(layout: MessageLayout): string[] {
  return [
    ...new Set([...listMedicalVehicles(layout), ...listFireVehicles(layout)]),
  ];
}
