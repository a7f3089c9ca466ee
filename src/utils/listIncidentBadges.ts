import { listEscalationLabels } from '@torenwacht/common/escalation';
import type { Incident, Priority } from '@torenwacht/common/incident';
import type { UnitIndex } from '@torenwacht/common/units';
import i18n from '../i18n/i18n';
import type { TintName } from '../theme/colors';
import type { IconName } from '../types/icon';
import { hasHelicopter } from './describeIncident';

export interface IncidentBadge {
  label: string;
  tint: TintName;
  icon?: IconName;
}

const PRIORITY_TINTS: Record<Priority, TintName> = {
  1: 'urgent',
  2: 'amber',
  3: 'neutral',
};

export function createPriorityBadge(priority: Priority): IncidentBadge {
  return {
    label: i18n.t('incident.priority', { priority }),
    tint: PRIORITY_TINTS[priority],
  };
}

/** Lists the badges that follow the priority. */
export function listIncidentBadges(
  incident: Incident,
  unitIndex: UnitIndex,
): IncidentBadge[] {
  const { priority, incidentType, messageType } = incident;
  const badges: IncidentBadge[] = [];
  if (messageType !== 'dispatch') {
    badges.push({
      label: i18n.t(`messageTypes.${messageType}`),
      tint: 'neutral',
    });
  } else if (priority === null && incidentType === 'bridgeWarning') {
    badges.push({ label: i18n.t('incident.urgentRide'), tint: 'neutral' });
  }
  for (const label of listEscalationLabels(incident)) {
    badges.push({ label, tint: 'inverse', icon: 'arrow-up-bold' });
  }
  if (hasHelicopter(incident, unitIndex)) {
    const label = i18n.t('incident.helicopter');
    badges.push({ label, tint: 'inverse', icon: 'helicopter' });
  }
  if (incident.isOutsideProvince) {
    badges.push({ label: i18n.t('incident.outsideProvince'), tint: 'neutral' });
  }
  return badges;
}
