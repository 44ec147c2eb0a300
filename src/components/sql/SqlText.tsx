import type { ReactNode } from 'react';
import { Text } from '../Text';
import { HighlightedSql, MAX_HIGHLIGHTED_LENGTH } from './HighlightedSql';

/** Whole lines of up to 2,000 characters in total, or a part of a longer line. */
const TEXT_BLOCK = /[^]{1,2000}(?:\n|$)|[^]{1,2000}/gu;

interface Props {
  sql: string;
  sqlMode?: string;
}

/** Selectable SQL, highlighted unless it is very long. Lines wrap, so no part of a statement is hidden. */
export function SqlText({ sql, sqlMode }: Props): ReactNode {
  if (sql.length <= MAX_HIGHLIGHTED_LENGTH) {
    return <HighlightedSql sql={sql} sqlMode={sqlMode} isSelectable />;
  }
  return sql.match(TEXT_BLOCK)?.map((block, index) => (
    <Text key={index} variant="code" selectable className="leading-5">
      {block.replace(/\r?\n$/, '')}
    </Text>
  ));
}
