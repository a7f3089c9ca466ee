import { isHelicopterCode } from './capcodes';
import type { MessageLayout } from './messageLayout';
import { getKey } from './tokens';
import { REFERENCE_WORDS } from './vocabulary/keywords';

/** A bit error can append characters to the last number: "011831k4". */
const FIRE_VEHICLE_PATTERN = /^(\d\d)-?(\d{4})(?:[a-z].?)?$/;
const MEDICAL_VEHICLE_PATTERN = /^(\d\d)-?(\d{3})$/;

export function isGroningenVehicle(vehicleNumber: string): boolean {
  return vehicleNumber.startsWith('01-');
}

function matchVehicleNumber(key: string, pattern: RegExp): string[] {
  const match = pattern.exec(key);
  return match ? [`${match[1]}-${match[2]}`] : [];
}

/** Ride numbers have five digits too, so only known series count. */
function listMedicalVehicles({ tokens, bodyIndex }: MessageLayout): string[] {
  return tokens
    .slice(0, bodyIndex + 1)
    .filter((_token, index) => !REFERENCE_WORDS.has(getKey(tokens, index - 1)))
    .flatMap(({ key }) => matchVehicleNumber(key, MEDICAL_VEHICLE_PATTERN))
    .filter(number => isGroningenVehicle(number) || isHelicopterCode(number));
}

function listFireVehicles({ tokens, priorityCode }: MessageLayout): string[] {
  const hasRideNumbers = priorityCode?.service === 'ambulance';
  return tokens
    .filter(
      ({ key }, index) =>
        key.includes('-') ||
        !(hasRideNumbers || REFERENCE_WORDS.has(getKey(tokens, index - 1))),
    )
    .flatMap(({ key }) => matchVehicleNumber(key, FIRE_VEHICLE_PATTERN));
}

export function parseVehicleNumbers(layout: MessageLayout): string[] {
  return [
    ...new Set([...listMedicalVehicles(layout), ...listFireVehicles(layout)]),
  ];
}
