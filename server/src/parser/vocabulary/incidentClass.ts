import type { IncidentType, Service } from '@torenwacht/common/incident';

/** A word after the class that sharpens it: "BR woning (schoorsteen)". */
export type Refinement = [
  details: string,
  headline: string,
  incidentType?: IncidentType,
];

/** Phrases and details list their alternatives, separated by "|". */
export type ClassRow = [
  phrases: string,
  headline: string,
  refinements?: Refinement[],
];

export type ClassTable = Partial<Record<IncidentType, ClassRow[]>>;

export interface IncidentClass {
  incidentType: IncidentType;
  headline: string;
  /** The service that usually sends this class; null when several do. */
  service: Service | null;
}
