import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/base/EmptyState';
import OfflineState from '../components/base/OfflineState';
import Screen from '../components/base/Screen';
import ScrollContent from '../components/base/ScrollContent';
import TitleBar from '../components/base/TitleBar';
import DetailActions from '../components/detail/DetailActions';
import DetailContent from '../components/detail/DetailContent';
import DetailSkeleton from '../components/detail/DetailSkeleton';
import { useIncident } from '../hooks/useIncident';
import type { StackScreenProps } from '../navigation/types';
import { recordDetailOpen, setPromptsDeferred } from '../stores/counterStore';

export default function DetailScreen({
  navigation,
  route,
}: StackScreenProps<'Detail'>): ReactNode {
  const { t } = useTranslation();
  const { incidentId, isFromPush = false } = route.params;
  const { status, data: incident } = useIncident(incidentId);

  useEffect(() => {
    setPromptsDeferred(isFromPush);
    recordDetailOpen();
    return () => setPromptsDeferred(false);
  }, [isFromPush]);

  function renderContent(): ReactNode {
    if (incident) {
      return (
        <DetailContent
          incident={incident}
          onSelectIncident={id => navigation.setParams({ incidentId: id })}
        />
      );
    }
    if (status === 'loading') {
      return <DetailSkeleton />;
    }
    return (
      <ScrollContent>
        {status === 'failed' ? (
          <OfflineState body={t('detail.offlineBody')} />
        ) : (
          <EmptyState
            icon="archive-clock-outline"
            title={t('detail.missingTitle')}
            body={t('detail.missingBody')}
            action={{
              label: t('detail.missingAction'),
              onPress: navigation.goBack,
            }}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <TitleBar title={t('detail.title')} onBack={navigation.goBack}>
          {incident && <DetailActions incident={incident} />}
        </TitleBar>
      }
    >
      {renderContent()}
    </Screen>
  );
}
