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
import { isGroupCapcode } from '@torenwacht/common/units';
import {
  BRIDGES,
  listGroupUnits,
  type Bridge,
} from '@torenwacht/common/unitTable';

// These functions use number ranges and the bundled table, never the unit
// index, which may hold an imported list of all provinces.

const GRONINGEN_RANGES = /^04(0[0-2]|2[01])/;
/** Fryslân, Groningen and Drenthe, which share one control room. */
const NORTHERN_RANGES = /^0[345]/;

function mapCapcodesToStations(
  groups: UnitGroup[],
): Map<string | null, string> {
  return new Map(
    groups.flatMap(listGroupUnits).map(unit => [unit.capcode, unit.station]),
  );
}

const provincialMonitors = mapCapcodesToStations(PROVINCIAL_MONITOR_GROUPS);
const controlRoomMonitors = mapCapcodesToStations(CONTROL_ROOM_GROUPS);
const germanUnits = mapCapcodesToStations(GERMAN_GROUPS);
const helicopters = mapCapcodesToStations(HELICOPTER_GROUPS);
const lifeboats = mapCapcodesToStations(LIFEBOAT_GROUPS);
const bridges = new Map(BRIDGES.map(bridge => [bridge.capcode, bridge]));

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
    (GRONINGEN_RANGES.test(capcode) &&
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
  return !capcode.startsWith('04') && !isGroupCapcode(capcode);
}

export function isNorthernCapcode(capcode: string): boolean {
  return NORTHERN_RANGES.test(capcode);
}

export function isHelicopterCapcode(capcode: string): boolean {
  return helicopters.has(capcode);
}

export function listBridges(capcodes: string[]): Bridge[] {
  return capcodes.flatMap(capcode => bridges.get(capcode) ?? []);
}

export function findLifeboatStation(capcodes: string[]): string | undefined {
  return capcodes.map(capcode => lifeboats.get(capcode)).find(Boolean);
}
