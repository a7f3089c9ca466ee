import { formatClockTime } from '@torenwacht/common/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTodayNumber } from '../../stores/clockStore';
import {
  useConnectionStore,
  useIsOffline,
  useIsReceptionDown,
} from '../../stores/connectionStore';
import { formatDayAndTime, getDayNumber } from '../../utils/formatTime';
import Banner from '../base/Banner';

/** Says why the list may be out of date, if it may be. */
export default function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isReceptionDown = useIsReceptionDown();
  const succeededAt = useConnectionStore(state => state.lastPollSucceededAt);
  const todayNumber = useTodayNumber();

  function getOfflineMessage(): string {
    if (succeededAt === null) {
      return t('live.offline');
    }
    return getDayNumber(succeededAt) === todayNumber
      ? t('live.offlineSinceToday', { time: formatClockTime(succeededAt) })
      : t('live.offlineSince', {
          time: formatDayAndTime(succeededAt, todayNumber),
        });
  }

  if (isOffline) {
    return <Banner icon="wifi-off" message={getOfflineMessage()} />;
  }
  return (
    isReceptionDown && (
      <Banner icon="access-point-off" message={t('live.receptionDown')} />
    )
  );
}
