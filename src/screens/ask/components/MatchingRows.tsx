import { useState, type ReactNode } from 'react';
import { pickColumns, type WritePreview } from '../../../ask/write-preview';
import { ResultGrid } from '../../../components/grid/ResultGrid';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import type { DatabaseSession } from '../../../database/database-session';
import { t } from '../../../i18n';
import { MAX_ROW_COUNT } from '../../../sql/plan-row-limit';
import { planWritePreview } from '../../../sql/plan-write-preview';
import { MatchingRowsSheet } from '../sheets/MatchingRowsSheet';
import { Note } from './Note';

interface Props {
  /** The UPDATE or DELETE. */
  sql: string;
  session: DatabaseSession;
  preview: WritePreview;
  /** The columns to show in the first rows. */
  columnNames: string[];
}

/** The first rows that a write matches, with a way to see the rest. */
export function MatchingRows({
  sql,
  session,
  preview: { rowCount, firstRows },
  columnNames,
}: Props): ReactNode {
  const [allRowsSql, setAllRowsSql] = useState<string>();

  function showAllRows(): void {
    const options = {
      sqlMode: session.server.sqlMode,
      maxRowCount: MAX_ROW_COUNT,
    };
    setAllRowsSql(planWritePreview(sql, options)?.preview?.rowsSql);
  }

  if (rowCount === 0) {
    return <Note text={t('ask.write.noRows')} />;
  }
  if (!firstRows) {
    return <Note text={t('ask.write.anyRows')} />;
  }
  return (
    <>
      <ListSection>
        <ResultGrid result={pickColumns(firstRows, columnNames)} />
        <ListRow
          tone="link"
          title={
            rowCount > MAX_ROW_COUNT
              ? t('ask.write.showFirst')
              : t('ask.write.showAll', { count: rowCount })
          }
          onPress={showAllRows}
        />
      </ListSection>
      {allRowsSql !== undefined && (
        <MatchingRowsSheet
          sql={allRowsSql}
          session={session}
          onClose={() => setAllRowsSql(undefined)}
        />
      )}
    </>
  );
}
