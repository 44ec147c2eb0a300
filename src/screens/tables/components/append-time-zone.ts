import type { Column } from '../../../database/schema';
import { parseColumnType } from '../../../tables/column-type';

/** Adds the session's `timeZone` to the `caption` of a TIMESTAMP column, whose values are shown in it. */
export function appendTimeZone(
  caption: string,
  column: Column,
  timeZone: string | undefined,
): string {
  return timeZone && parseColumnType(column.type).kind === 'timestamp'
    ? `${caption} · ${timeZone}`
    : caption;
}
