import { formatClockTime } from '@torenwacht/common/time';
import type { ReactNode } from 'react';
import { useClockStore } from '../../stores/clockStore';
import {
  formatDay,
  formatRecentAge,
  getDayNumber,
} from '../../utils/formatTime';
import AppText from '../base/AppText';

interface IncidentTimeProps {
  dispatchedAt: string;
  /** Names an earlier day, for a list without day headings. */
  includesDay: boolean;
}

/** Separate from the card, so that a clock tick renders only this label. */
export default function IncidentTime({
  dispatchedAt,
  includesDay,
}: IncidentTimeProps): ReactNode {
  const epochMs = Date.parse(dispatchedAt);
  const prefix = useClockStore(({ nowMs }) => {
    const dayNumber = getDayNumber(epochMs);
    const todayNumber = getDayNumber(nowMs);
    return includesDay && dayNumber !== todayNumber
      ? formatDay(dayNumber, todayNumber, 'short')
      : formatRecentAge(epochMs, nowMs);
  });
  return (
    <AppText variant="caption" color="textSecondary">
      {prefix !== null && `${prefix} · `}
      <AppText variant="captionStrong">{formatClockTime(epochMs)}</AppText>
    </AppText>
  );
}
