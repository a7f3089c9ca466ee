import { AMBULANCE_GROUPS } from './data/units/ambulances';
import { BRIDGES_BY_PLACE } from './data/units/bridges';
import {
  GRONINGEN_STATIONS,
  MIDDEN_GRONINGEN_STATIONS,
} from './data/units/centralStations';
import {
  OLDAMBT_STATIONS,
  PEKELA_STATIONS,
  STADSKANAAL_STATIONS,
  VEENDAM_STATIONS,
  WESTERWOLDE_STATIONS,
} from './data/units/eastStations';
import { GERMAN_GROUPS, HELICOPTER_GROUPS } from './data/units/externalUnits';
import {
  CONTROL_ROOM_GROUPS,
  PROVINCIAL_MONITOR_GROUPS,
} from './data/units/monitorCodes';
import { EEMSDELTA_STATIONS } from './data/units/northStations';
import { LIFEBOAT_GROUPS, REGIONAL_GROUPS } from './data/units/regionalUnits';
import type { StationTable, UnitGroup } from './data/units/unitGroup';
import {
  DEFAULT_VEHICLE_TYPE,
  UNIT_NAMES_BY_VEHICLE_TYPE,
} from './data/units/vehicleTypes';
import {
  HET_HOGELAND_STATIONS,
  WESTERKWARTIER_STATIONS,
} from './data/units/westStations';
import type { UnitCode } from './units';

export interface FireStation {
  /** Equals the `station` of its units. */
  name: string;
  municipality: string;
}

export interface Bridge {
  capcode: string;
  name: string;
  place: string;
}

const STATIONS_BY_MUNICIPALITY: Record<string, StationTable> = {
  Eemsdelta: EEMSDELTA_STATIONS,
  Groningen: GRONINGEN_STATIONS,
  'Het Hogeland': HET_HOGELAND_STATIONS,
  'Midden-Groningen': MIDDEN_GRONINGEN_STATIONS,
  Oldambt: OLDAMBT_STATIONS,
  Pekela: PEKELA_STATIONS,
  Stadskanaal: STADSKANAAL_STATIONS,
  Veendam: VEENDAM_STATIONS,
  Westerkwartier: WESTERKWARTIER_STATIONS,
  Westerwolde: WESTERWOLDE_STATIONS,
};

function findVehicleType(unitName: string): string | undefined {
  return Object.entries(UNIT_NAMES_BY_VEHICLE_TYPE).find(([, prefixes]) =>
    prefixes.some(prefix => unitName.startsWith(prefix)),
  )?.[0];
}

/** Expands the compact notation of a group into one row per unit. */
export function listGroupUnits({
  station,
  service,
  units,
}: UnitGroup): UnitCode[] {
  return Object.entries(units).flatMap(([unitName, codes]) => {
    const vehicleType = findVehicleType(unitName);
    return codes.split(' ').map(code => {
      const vehicleNumber = /^\d+-\d+/.exec(code)?.[0] ?? null;
      return {
        capcode: /\d{7}$/.exec(code)?.[0] ?? null,
        vehicleNumber,
        unitName,
        station,
        service,
        vehicleType:
          vehicleType ?? (vehicleNumber ? DEFAULT_VEHICLE_TYPE : null),
      };
    });
  });
}

function listStationGroups(stations: StationTable): UnitGroup[] {
  return Object.entries(stations).map(([station, units]) => ({
    station,
    service: 'fire',
    units,
  }));
}

/** Bridge keepers are paged by the ambulance control room. */
function createBridgeGroup({ capcode, name, place }: Bridge): UnitGroup {
  return {
    station: `${name}, ${place}`,
    service: 'ambulance',
    units: { Brugwachter: capcode },
  };
}

/** In alphabetical order. */
export const FIRE_STATIONS: FireStation[] = Object.entries(
  STATIONS_BY_MUNICIPALITY,
)
  .flatMap(([municipality, stations]) =>
    Object.keys(stations).map(name => ({ name, municipality })),
  )
  .sort((first, second) => (first.name < second.name ? -1 : 1));

export const BRIDGES: Bridge[] = Object.entries(BRIDGES_BY_PLACE).flatMap(
  ([place, namesByCapcode]) =>
    Object.entries(namesByCapcode).map(([capcode, name]) => ({
      capcode,
      name,
      place,
    })),
);

export const BUNDLED_UNITS: UnitCode[] = [
  ...Object.values(STATIONS_BY_MUNICIPALITY).flatMap(listStationGroups),
  ...REGIONAL_GROUPS,
  ...AMBULANCE_GROUPS,
  ...LIFEBOAT_GROUPS,
  ...HELICOPTER_GROUPS,
  ...GERMAN_GROUPS,
  ...BRIDGES.map(createBridgeGroup),
  ...PROVINCIAL_MONITOR_GROUPS,
  ...CONTROL_ROOM_GROUPS,
].flatMap(listGroupUnits);
