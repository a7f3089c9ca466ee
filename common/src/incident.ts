import * as v from 'valibot';
import { timestampSchema } from './time';

/** The largest `limit` of GET /incidents, and the size of the app's cache. */
export const MAX_INCIDENT_COUNT = 500;

export const SERVICES = ['fire', 'ambulance', 'police'] as const;
export const PRIORITIES = [1, 2, 3] as const;
/** In ascending order. */
export const ESCALATION_LEVELS = ['medium', 'large', 'veryLarge'] as const;
const LOCATION_PRECISIONS = ['road', 'street', 'place'] as const;
const MESSAGE_TYPES = [
  'dispatch',
  'cancellation',
  'exercise',
  'test',
  'notice',
] as const;

export const FIRE_INCIDENT_TYPES = [
  'buildingFire',
  'chimneyFire',
  'containerFire',
  'outdoorFire',
  'wildfire',
  'vehicleFire',
] as const;

export const INCIDENT_TYPES = [
  ...FIRE_INCIDENT_TYPES,
  'automaticAlarm',
  'gasLeak',
  'hazardousMaterials',
  'trafficAccident',
  'accident',
  'waterRescue',
  'medical',
  'resuscitation',
  'helicopter',
  'bridgeWarning',
  'animal',
  'lift',
  'stormDamage',
  'flooding',
  'assistance',
  'relocation',
  'other',
] as const;

export const incidentServiceSchema = v.picklist([...SERVICES, 'unknown']);

export const incidentSchema = v.object({
  id: v.string(),
  /** Server time; strictly increasing in commit order. */
  receivedAt: timestampSchema,
  /** Source time; the app shows, sorts and prunes by it. */
  dispatchedAt: timestampSchema,
  rawText: v.string(),
  readableText: v.string(),
  service: incidentServiceSchema,
  priority: v.nullable(v.picklist(PRIORITIES)),
  // The fallback lets an installed app read types that a newer server adds.
  incidentType: v.fallback(v.picklist(INCIDENT_TYPES), 'other'),
  messageType: v.picklist(MESSAGE_TYPES),
  escalationLevel: v.nullable(v.picklist(ESCALATION_LEVELS)),
  gripLevel: v.nullable(v.number()),
  place: v.nullable(v.string()),
  municipality: v.nullable(v.string()),
  /** A street name, or a road position such as "A7 rechts, km 240,1". */
  street: v.nullable(v.string()),
  siteName: v.nullable(v.string()),
  isOutsideProvince: v.boolean(),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  locationPrecision: v.nullable(v.picklist(LOCATION_PRECISIONS)),
  /** Seven digits each. */
  capcodes: v.array(v.string()),
  /** In the form 01-1831. */
  vehicleNumbers: v.array(v.string()),
  /** Shared by the messages of one event; the `id` of its first message. */
  eventId: v.string(),
});

export type Incident = v.InferOutput<typeof incidentSchema>;
export type Service = (typeof SERVICES)[number];
export type IncidentService = Incident['service'];
export type Priority = (typeof PRIORITIES)[number];
export type IncidentType = (typeof INCIDENT_TYPES)[number];
export type MessageType = (typeof MESSAGE_TYPES)[number];
export type EscalationLevel = (typeof ESCALATION_LEVELS)[number];
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number];

/** An unknown service is included only when all three services are selected. */
export function includesService(
  selectedServices: Service[],
  service: IncidentService,
): boolean {
  return service === 'unknown'
    ? SERVICES.every(knownService => selectedServices.includes(knownService))
    : selectedServices.includes(service);
}
