import type { Incident } from '@torenwacht/common/incident';
import { PLACES } from '@torenwacht/common/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { displayError } from '../../stores/toastStore';
import { formatShareText } from '../../utils/describeIncident';
import IconButton from '../base/IconButton';
import FavoriteStar from '../favorites/FavoriteStar';

interface DetailActionsProps {
  incident: Incident;
}

export default function DetailActions({
  incident,
}: DetailActionsProps): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const place = PLACES.find(({ name }) => name === incident.place);

  function shareIncident(): void {
    shareSheet
      .shareText(formatShareText(incident))
      .catch(() => displayError(t('detail.shareFailed')));
  }

  return (
    <>
      {place && !incident.isOutsideProvince && <FavoriteStar place={place} />}
      <IconButton
        icon="export-variant"
        label={t('detail.share')}
        onPress={shareIncident}
      />
    </>
  );
}
