import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { t } from '../i18n';

export function formatDate(date: number | string): string {
  return format(date, 'd MMM yyyy');
}

export function formatLastUsed(
  time: number | null,
  currentTime: number,
): string {
  if (time === null) {
    return t('connections.lastUsed.never');
  }
  const minutes = differenceInMinutes(currentTime, time);
  const dayCount = differenceInCalendarDays(currentTime, time);
  if (minutes < 1) {
    return t('connections.lastUsed.now');
  }
  if (minutes < 60) {
    return t('connections.lastUsed.minutes', { minutes });
  }
  if (dayCount === 0) {
    return t('connections.lastUsed.hours', { hours: Math.floor(minutes / 60) });
  }
  if (dayCount === 1) {
    return t('connections.lastUsed.yesterday');
  }
  return dayCount < 7 ? format(time, 'EEEE') : formatDate(time);
}
