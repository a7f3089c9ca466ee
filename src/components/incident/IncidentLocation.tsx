import type { Incident } from '@torenwacht/common/incident';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { preventRoadMarkerWrap } from '../../utils/describeIncident';
import AppText from '../base/AppText';
import Highlight from '../base/Highlight';

interface IncidentLocationProps {
  incident: Incident;
  highlightTerms?: string[];
}

export default function IncidentLocation({
  incident: { place, street, siteName },
  highlightTerms,
}: IncidentLocationProps): ReactNode {
  const { t } = useTranslation();
  const streetOrSite = street ?? siteName;
  return (
    <AppText variant="body" color="textBody">
      {place !== null && (
        <AppText variant="bodyStrong">
          <Highlight text={place} terms={highlightTerms} />
        </AppText>
      )}
      {place !== null && streetOrSite !== null && ' · '}
      {streetOrSite !== null && (
        <Highlight
          text={preventRoadMarkerWrap(streetOrSite)}
          terms={highlightTerms}
        />
      )}
      {place === null && streetOrSite === null && t('incident.unknownLocation')}
    </AppText>
  );
}
