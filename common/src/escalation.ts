import {
  ESCALATION_LEVELS,
  FIRE_INCIDENT_TYPES,
  type EscalationLevel,
  type Incident,
} from './incident';

const FIRE_SCALE_LABELS: Record<EscalationLevel, string> = {
  medium: 'middelbrand',
  large: 'grote brand',
  veryLarge: 'zeer grote brand',
};

const OTHER_SCALE_LABELS: Record<EscalationLevel, string> = {
  medium: 'middelgrote inzet',
  large: 'grote inzet',
  veryLarge: 'zeer grote inzet',
};

/** Returns 0 without an escalation level, and 1 to 3 for the levels. */
function getScaleRank({ escalationLevel }: Incident): number {
  return escalationLevel ? ESCALATION_LEVELS.indexOf(escalationLevel) + 1 : 0;
}

function getGripRank({ gripLevel }: Incident): number {
  return gripLevel ?? 0;
}

/** Whether the scale or the GRIP level exceeds that of all `earlierIncidents`. */
export function isEscalation(
  incident: Incident,
  earlierIncidents: Incident[],
): boolean {
  return [getScaleRank, getGripRank].some(
    getRank =>
      getRank(incident) > Math.max(0, ...earlierIncidents.map(getRank)),
  );
}

/** Whether `incident` is large, very large or under GRIP, in the province. */
export function isMajorIncident(incident: Incident): boolean {
  const { escalationLevel, gripLevel, isOutsideProvince } = incident;
  const isLarge =
    escalationLevel === 'large' || escalationLevel === 'veryLarge';
  return !isOutsideProvince && (isLarge || gripLevel !== null);
}

/** Returns the Dutch labels of scale and GRIP: ["grote brand", "GRIP 1"]. */
export function listEscalationLabels(incident: Incident): string[] {
  const labels: string[] = [];
  if (incident.escalationLevel) {
    const isFire = FIRE_INCIDENT_TYPES.some(
      type => type === incident.incidentType,
    );
    const scaleLabels = isFire ? FIRE_SCALE_LABELS : OTHER_SCALE_LABELS;
    labels.push(scaleLabels[incident.escalationLevel]);
  }
  if (incident.gripLevel !== null) {
    labels.push(`GRIP ${incident.gripLevel}`);
  }
  return labels;
}
