import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import EmptyState from './EmptyState';

interface OfflineStateProps {
  body: string;
}

/** Its button polls the server; a successful poll also repeats failed requests. */
export default function OfflineState({ body }: OfflineStateProps): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, refreshIncidents } = useManualRefresh();
  return (
    <EmptyState
      icon="wifi-off"
      title={t('common.offline')}
      body={body}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isBusy: isRefreshing,
        onPress: refreshIncidents,
      }}
    />
  );
}
