import type { QueryResult } from '../database/query';
import { t } from '../i18n';
import type { StatementCheck } from '../sql/check-statement';

export function formatDuration(durationMs: number): string {
  return durationMs < 1000
    ? t('ask.result.milliseconds', { value: Math.ceil(durationMs) })
    : t('ask.result.seconds', { value: (durationMs / 1000).toFixed(1) });
}

/** Returns the row count and duration of a read, such as "5 rows · 38 ms". */
export function describeRows({ rows, durationMs }: QueryResult): string {
  return t('ask.result.summary', {
    rows: t('common.rows', { count: rows.length }),
    duration: formatDuration(durationMs),
  });
}

/** Describes the effect of a write or DDL statement. */
export function describeChange(
  { kind }: StatementCheck,
  result: QueryResult,
): string {
  // For a write with RETURNING, MariaDB sends rows and no affected row count.
  const count =
    result.columns.length > 0 ? result.rows.length : result.affectedRowCount;
  return kind === 'ddl'
    ? t('ask.result.structureChanged')
    : t('ask.result.affected', { count });
}
