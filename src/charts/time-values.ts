import {
  utcDay,
  utcMillisecond,
  utcMinute,
  utcMonth,
  utcSecond,
  utcYear,
  type TimeInterval,
} from 'd3-time';
import { t } from '../i18n';

const TIME_PATTERN =
  /^(\d{4}-\d\d)(?:-(\d\d)(?:[ T](\d\d:\d\d)(:\d\d)?(\.\d+)?)?)?$/;
const INTERVALS = [utcYear, utcMonth, utcDay, utcMinute, utcSecond];
const MONTH_NAMES = t('charts.monthNames', { returnObjects: true });

/**
 * Reads a date, datetime or "YYYY-MM" as UTC milliseconds, so the device's zone never shifts it.
 * Returns null for other text and for dates that do not exist, such as "0000-00-00".
 */
export function parseTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, month, day = '01', minute = '00:00', second = ':00', fraction] =
    match;
  const date = new Date(`${month}-${day}T${minute}${second}Z`);
  return date.getUTCDate() === Number(day)
    ? date.getTime() + Number(fraction ?? 0) * 1000
    : null;
}

/** Returns the longest interval on whose boundaries all `times` lie. */
export function findPrecision(times: number[]): TimeInterval {
  return (
    INTERVALS.find(interval =>
      times.every(time => isOnBoundary(time, interval)),
    ) ?? utcMillisecond
  );
}

export function isOnBoundary(time: number, interval: TimeInterval): boolean {
  return interval.floor(new Date(time)).getTime() === time;
}

/** Formats text that `parseTime` accepts with all of its parts: "2026-10" gives "Oct 2026". */
export function formatTimeText(text: string): string {
  const [year, month, day, clockTime] = text.split(/[- T]/);
  const monthName = MONTH_NAMES[Number(month) - 1];
  if (!day) {
    return `${monthName} ${year}`;
  }
  const date = `${monthName} ${Number(day)}, ${year}`;
  return clockTime ? `${date}, ${clockTime}` : date;
}

/** `caption` is the enclosing period: the year of a month or day, or the day of a clock time. */
export function formatTimeTick(
  time: number,
  precision: TimeInterval,
): { text: string; caption?: string } {
  const date = new Date(time);
  const year = String(date.getUTCFullYear());
  const month = MONTH_NAMES[date.getUTCMonth()] ?? '';
  const day = `${month} ${date.getUTCDate()}`;
  const clockTime = date.toISOString().slice(11, -1);
  switch (precision) {
    case utcYear:
      return { text: year };
    case utcMonth:
      return { text: month, caption: year };
    case utcDay:
      return { text: day, caption: year };
    case utcMinute:
      return { text: clockTime.slice(0, 'HH:mm'.length), caption: day };
    case utcSecond:
      return { text: clockTime.slice(0, 'HH:mm:ss'.length), caption: day };
    default:
      return { text: clockTime, caption: day };
  }
}
