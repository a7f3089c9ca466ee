import { isEscalation, isMajorIncident } from './escalation';
import { includesService, type Incident } from './incident';
import { getPlaceKeys } from './places';
import type { AlertPreferences, QuietHours } from './subscription';
import { normalizeText } from './text';
import { formatClockTime } from './time';
import { getStationKeys, type UnitIndex } from './units';

export type AlertDecision = 'none' | 'silent' | 'audible';

/** One subscriber's preferences, with the names normalized. */
export interface AlertFilter extends Omit<
  AlertPreferences,
  'places' | 'stationNames'
> {
  placeKeys: string[] | null;
  stationKeys: string[];
}

interface AlertCandidate {
  incident: Incident;
  placeKeys: string[];
  stationKeys: string[];
}

/** What a decision needs of one incident; computed once for all subscribers. */
export interface AlertContext {
  candidate: AlertCandidate;
  earlierDispatches: AlertCandidate[];
  /** The delivery time as HH:mm in Europe/Amsterdam. */
  clockTime: string;
}

interface AlertContextInput {
  incident: Incident;
  /** The messages of the same event that precede `incident`. */
  earlierIncidents: Incident[];
  unitIndex: UnitIndex;
  deliveryTimeMs: number;
}

export function createAlertFilter({
  places,
  stationNames,
  ...otherPreferences
}: AlertPreferences): AlertFilter {
  return {
    ...otherPreferences,
    placeKeys: places?.map(normalizeText) ?? null,
    stationKeys: stationNames.map(normalizeText),
  };
}

export function createAlertContext(input: AlertContextInput): AlertContext {
  const createCandidate = (incident: Incident): AlertCandidate => ({
    incident,
    placeKeys: getPlaceKeys(incident),
    stationKeys: getStationKeys(incident, input.unitIndex),
  });
  return {
    candidate: createCandidate(input.incident),
    earlierDispatches: input.earlierIncidents
      .filter(({ messageType }) => messageType === 'dispatch')
      .map(createCandidate),
    clockTime: formatClockTime(input.deliveryTimeMs),
  };
}

function matchesFavorite(
  { placeKeys, stationKeys }: AlertFilter,
  candidate: AlertCandidate,
): boolean {
  return (
    placeKeys === null ||
    candidate.placeKeys.some(key => placeKeys.includes(key)) ||
    candidate.stationKeys.some(key => stationKeys.includes(key))
  );
}

function meetsThreshold(
  { priorityThreshold }: AlertFilter,
  { priority }: Incident,
): boolean {
  return (
    priorityThreshold === null ||
    (priority !== null && priority <= priorityThreshold)
  );
}

function hasMajorOverride(filter: AlertFilter, incident: Incident): boolean {
  return filter.majorIncidentOverrideEnabled && isMajorIncident(incident);
}

function isEligible(filter: AlertFilter, candidate: AlertCandidate): boolean {
  const { incident } = candidate;
  if (
    !includesService(filter.services, incident.service) ||
    filter.excludedIncidentTypes.includes(incident.incidentType)
  ) {
    return false;
  }
  return (
    hasMajorOverride(filter, incident) ||
    (matchesFavorite(filter, candidate) && meetsThreshold(filter, incident))
  );
}

function isQuietTime({ start, end }: QuietHours, clockTime: string): boolean {
  return start <= end
    ? clockTime >= start && clockTime < end
    : clockTime >= start || clockTime < end;
}

function isMutedByQuietHours(
  filter: AlertFilter,
  { candidate, clockTime }: AlertContext,
): boolean {
  return (
    filter.quietHours !== null &&
    isQuietTime(filter.quietHours, clockTime) &&
    !hasMajorOverride(filter, candidate.incident)
  );
}

function isMutedFollowUp(filter: AlertFilter, context: AlertContext): boolean {
  if (filter.followUpSoundEnabled) {
    return false;
  }
  const alertedIncidents = context.earlierDispatches
    .filter(dispatch => isEligible(filter, dispatch))
    .map(dispatch => dispatch.incident);
  return (
    alertedIncidents.length > 0 &&
    !isEscalation(context.candidate.incident, alertedIncidents)
  );
}

/** Decides whether a subscriber gets a push, and whether it sounds the tone. */
export function decideAlert(
  filter: AlertFilter,
  context: AlertContext,
): AlertDecision {
  if (!isEligible(filter, context.candidate)) {
    return 'none';
  }
  const isSilent =
    context.candidate.incident.messageType !== 'dispatch' ||
    isMutedByQuietHours(filter, context) ||
    isMutedFollowUp(filter, context);
  return isSilent ? 'silent' : 'audible';
}
