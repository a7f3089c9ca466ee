import type { IncidentService } from '../../incident';

/**
 * Space-separated codes by the unit name that users see. A code is a capcode
 * ("0401718"), a vehicle number ("01-1502"), or a vehicle number with the
 * vehicle's own capcode ("01-1532=0401691").
 */
export type CodesByUnitName = Record<string, string>;

export interface UnitGroup {
  station: string;
  service: IncidentService;
  units: CodesByUnitName;
}

/** The units of one municipality's fire stations, by station name. */
export type StationTable = Record<string, CodesByUnitName>;
