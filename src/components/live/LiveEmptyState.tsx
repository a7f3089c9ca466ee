import { SERVICES } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useIsReceptionDown } from '../../stores/connectionStore';
import { useCachedIncidents } from '../../stores/incidentStore';
import { updateSettings } from '../../stores/settingsStore';
import EmptyState from '../base/EmptyState';
import OfflineState from '../base/OfflineState';

export default function LiveEmptyState(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isReceptionDown = useIsReceptionDown();
  const isHiddenByFilter = useCachedIncidents().length > 0;
  const title = t('live.emptyTitle');

  if (isHiddenByFilter) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title={title}
        body={t('live.emptyFilteredBody')}
        action={{
          label: t('live.resetFilter'),
          onPress: () => updateSettings({ listFilter: [...SERVICES] }),
        }}
      />
    );
  }
  if (isOffline) {
    return <OfflineState body={t('live.emptyOfflineBody')} />;
  }
  return (
    <EmptyState
      icon="radio-tower"
      title={title}
      body={t(
        isReceptionDown ? 'live.emptyReceptionDownBody' : 'live.emptyBody',
      )}
    />
  );
}
