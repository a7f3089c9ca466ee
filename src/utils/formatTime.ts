import {
  DAY_MS,
  MINUTE_MS,
  formatClockTime,
  toAmsterdamWallClock,
} from '@torenwacht/common/time';
import i18n from '../i18n/i18n';

const MAX_RELATIVE_AGE_MINUTES = 59;

/** Returns the number of the Amsterdam calendar day, counted from 1970. */
export function getDayNumber(epochMs: number): number {
  return Math.floor(toAmsterdamWallClock(epochMs).getTime() / DAY_MS);
}

/** Returns "do 7 jan" or "donderdag 7 januari". */
export function formatDate(
  dayNumber: number,
  length: 'short' | 'long',
): string {
  const date = new Date(dayNumber * DAY_MS);
  const { weekdays, months } = i18n.t(`time.${length}`, {
    returnObjects: true,
  });
  return `${weekdays[date.getUTCDay()]} ${date.getUTCDate()} ${months[date.getUTCMonth()]}`;
}

/** Returns "vandaag", "gisteren" or the date. */
export function formatDay(
  dayNumber: number,
  todayNumber: number,
  length: 'short' | 'long',
): string {
  switch (todayNumber - dayNumber) {
    case 0:
      return i18n.t('time.today');
    case 1:
      return i18n.t('time.yesterday');
    default:
      return formatDate(dayNumber, length);
  }
}

/** Returns "vandaag 21:50" or "do 7 jan 07:14". */
export function formatDayAndTime(epochMs: number, todayNumber: number): string {
  const day = formatDay(getDayNumber(epochMs), todayNumber, 'short');
  return `${day} ${formatClockTime(epochMs)}`;
}

/** Returns "nu" or "21 min", and null from the age of one hour. */
export function formatRecentAge(epochMs: number, nowMs: number): string | null {
  const minuteCount = Math.floor((nowMs - epochMs) / MINUTE_MS);
  if (minuteCount > MAX_RELATIVE_AGE_MINUTES) {
    return null;
  }
  return minuteCount < 1
    ? i18n.t('time.now')
    : i18n.t('time.minutes', { count: minuteCount });
}
