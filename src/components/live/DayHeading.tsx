import type { ReactNode } from 'react';
import { useTodayNumber } from '../../stores/clockStore';
import { formatDay } from '../../utils/formatTime';
import ListHeading from '../base/ListHeading';

interface DayHeadingProps {
  dayNumber: number;
}

export default function DayHeading({ dayNumber }: DayHeadingProps): ReactNode {
  return <ListHeading title={formatDay(dayNumber, useTodayNumber(), 'long')} />;
}
