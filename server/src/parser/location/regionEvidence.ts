import {
  isGroningenUnitCapcode,
  isHelicopterCode,
  isOtherRegionCapcode,
  isProvincialMonitorCapcode,
} from '../capcodes';
import type { MessageLayout } from '../messageLayout';
import { isGroningenVehicle } from '../vehicleNumbers';
import { NORTHERN_TALK_GROUP } from '../vocabulary/keywords';

/** How the helicopter's control room names the destination: "regio 01". */
const REGION_NUMBER_PATTERN = /\bregio 0?(\d\d?)\b/i;
const GRONINGEN_REGION_NUMBER = '1';

/** What a message tells about its region, apart from its address. */
export interface RegionEvidence {
  callsGroningenUnit: boolean;
  /** True also for Groningen's monitor codes and its region number. */
  indicatesGroningen: boolean;
  indicatesOtherRegion: boolean;
  /** Whether the form is that of the three northern provinces. */
  isNorthernForm: boolean;
}

export function collectRegionEvidence(
  layout: MessageLayout,
  capcodes: string[],
  vehicleNumbers: string[],
): RegionEvidence {
  const hasOtherRegionCapcode = capcodes.some(isOtherRegionCapcode);
  // In another region's free text, "010126" is more likely a date.
  const areVehiclesReliable = !layout.isFreeText || !hasOtherRegionCapcode;
  const callsGroningenUnit =
    capcodes.some(isGroningenUnitCapcode) ||
    (areVehiclesReliable && vehicleNumbers.some(isGroningenVehicle));
  // Helicopters fly to every province.
  const callsHelicopter =
    capcodes.some(isHelicopterCode) || vehicleNumbers.some(isHelicopterCode);
  const callsOtherRegionUnit =
    hasOtherRegionCapcode ||
    !vehicleNumbers.every(isGroningenVehicle) ||
    (layout.talkGroup !== null && layout.talkGroup !== NORTHERN_TALK_GROUP);
  const regionNumber = REGION_NUMBER_PATTERN.exec(layout.text)?.[1];
  return {
    callsGroningenUnit,
    indicatesGroningen:
      callsGroningenUnit ||
      capcodes.some(isProvincialMonitorCapcode) ||
      regionNumber === GRONINGEN_REGION_NUMBER,
    indicatesOtherRegion: callsHelicopter
      ? regionNumber !== undefined && regionNumber !== GRONINGEN_REGION_NUMBER
      : callsOtherRegionUnit,
    isNorthernForm:
      layout.isPoliceForm || layout.talkGroup === NORTHERN_TALK_GROUP,
  };
}
