import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlarmAudibility } from '../../hooks/useAlarmAudibility';
import { usePushStatus } from '../../hooks/usePushStatus';
import { useTodayNumber } from '../../stores/clockStore';
import { useConnectionStore } from '../../stores/connectionStore';
import { useSubscriptionStore } from '../../stores/subscriptionStore';
import { formatDayAndTime } from '../../utils/formatTime';
import Panel from '../base/Panel';
import Section from '../base/Section';
import StatusAction from './StatusAction';
import StatusRow from './StatusRow';

const PERMISSION_TINTS = {
  granted: 'green',
  denied: 'red',
  undetermined: 'amber',
} as const;
const RECEPTION_TINTS = {
  up: 'green',
  down: 'red',
  unknown: 'neutral',
} as const;
const PUSH_STATUS_TINTS = {
  off: 'neutral',
  pending: 'neutral',
  active: 'green',
  failed: 'amber',
  unavailable: 'red',
  providerDown: 'red',
} as const;

export default function StatusSection(): ReactNode {
  const { t } = useTranslation();
  const permission = useSubscriptionStore(
    state => state.permission ?? 'undetermined',
  );
  const succeededAt = useConnectionStore(state => state.lastPollSucceededAt);
  const reception = useConnectionStore(
    state => state.health?.reception ?? 'unknown',
  );
  const pushStatus = usePushStatus();
  const audibility = useAlarmAudibility();
  const todayNumber = useTodayNumber();
  return (
    <Section title={t('status.title')}>
      <Panel>
        <StatusRow
          label={t('status.permission')}
          value={t(`status.permissionValues.${permission}`)}
          tint={PERMISSION_TINTS[permission]}
        />
        {audibility && (
          <StatusRow
            label={t('status.doNotDisturb')}
            value={t(`status.doNotDisturbValues.${audibility}`)}
            tint={audibility === 'bypassesDoNotDisturb' ? 'green' : 'amber'}
          />
        )}
        <StatusRow
          label={t('status.lastFetch')}
          value={
            succeededAt === null
              ? t('status.never')
              : formatDayAndTime(succeededAt, todayNumber)
          }
        />
        <StatusRow
          label={t('status.registration')}
          value={t(`status.registrationValues.${pushStatus}`)}
          tint={PUSH_STATUS_TINTS[pushStatus]}
        />
        <StatusRow
          label={t('status.reception')}
          value={t(`status.receptionValues.${reception}`)}
          tint={RECEPTION_TINTS[reception]}
        />
        <StatusAction />
      </Panel>
    </Section>
  );
}
