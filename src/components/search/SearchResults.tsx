import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIncidentSearch } from '../../hooks/useIncidentSearch';
import { useIsOffline } from '../../stores/connectionStore';
import Banner from '../base/Banner';
import EmptyState from '../base/EmptyState';
import ScrollContent from '../base/ScrollContent';
import IncidentList from '../incident/IncidentList';
import IncidentListSkeleton from '../incident/IncidentListSkeleton';

interface SearchResultsProps {
  query: string;
}

export default function SearchResults({
  query,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { terms, incidents, serverStatus } = useIncidentSearch(query);
  const isOffline = useIsOffline();
  const isCacheOnly =
    serverStatus === 'failed' || (serverStatus === 'loading' && isOffline);

  function renderResults(): ReactNode {
    if (incidents.length > 0) {
      return (
        <IncidentList
          key={query}
          heading={t('search.results', { count: incidents.length })}
          incidents={incidents}
          highlightTerms={terms}
        />
      );
    }
    if (serverStatus === 'loading' && !isCacheOnly) {
      return <IncidentListSkeleton />;
    }
    return (
      <ScrollContent>
        <EmptyState
          icon="magnify"
          title={t('search.emptyTitle')}
          body={t('search.emptyBody', { query })}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      {isCacheOnly && <Banner icon="wifi-off" message={t('search.offline')} />}
      {renderResults()}
    </>
  );
}
