import {
  GERMAN_GROUPS,
  HELICOPTER_GROUPS,
} from '@torenwacht/common/data/units/externalUnits';
import {
  CONTROL_ROOM_GROUPS,
  PROVINCIAL_MONITOR_GROUPS,
} from '@torenwacht/common/data/units/monitorCodes';
import { LIFEBOAT_GROUPS } from '@torenwacht/common/data/units/regionalUnits';
import type { UnitGroup } from '@torenwacht/common/data/units/unitGroup';
import {
  createUnitIndex,
  isGroupCapcode,
  type UnitIndex,
} from '@torenwacht/common/units';
import { listGroupUnits } from '@torenwacht/common/unitTable';

// These functions use number ranges and the bundled table, never the server's
// unit index, which may hold an imported list of all provinces.

const GRONINGEN_PREFIX = '04';

function indexGroups(groups: UnitGroup[]): UnitIndex {
  return createUnitIndex(groups.flatMap(listGroupUnits));
}

const provincialMonitors = indexGroups(PROVINCIAL_MONITOR_GROUPS);
const controlRoomMonitors = indexGroups(CONTROL_ROOM_GROUPS);
const germanUnits = indexGroups(GERMAN_GROUPS);
const helicopters = indexGroups(HELICOPTER_GROUPS);
const lifeboats = indexGroups(LIFEBOAT_GROUPS);

/** False for group and monitor codes, which unrelated messages share. */
export function isUnitCapcode(capcode: string): boolean {
  return (
    !isGroupCapcode(capcode) &&
    !provincialMonitors.has(capcode) &&
    !controlRoomMonitors.has(capcode)
  );
}

/** Whether `capcode` calls a Groningen vehicle, station, officer or bridge. */
export function isGroningenUnitCapcode(capcode: string): boolean {
  return (
    lifeboats.has(capcode) ||
    (capcode.startsWith(GRONINGEN_PREFIX) &&
      isUnitCapcode(capcode) &&
      !germanUnits.has(capcode))
  );
}

/** Whether `capcode` is a monitor or press code for Groningen only. */
export function isProvincialMonitorCapcode(capcode: string): boolean {
  return provincialMonitors.has(capcode);
}

/** Whether `capcode` is tied to one region other than Groningen. */
export function isOtherRegionCapcode(capcode: string): boolean {
  return (
    !capcode.startsWith(GRONINGEN_PREFIX) &&
    !isGroupCapcode(capcode) &&
    !lifeboats.has(capcode)
  );
}

/** `code` is a capcode or a vehicle number. */
export function isHelicopterCode(code: string): boolean {
  return helicopters.has(code);
}

export function findLifeboatStation(capcodes: string[]): string | undefined {
  return capcodes.map(capcode => lifeboats.get(capcode)).find(Boolean)?.station;
}
