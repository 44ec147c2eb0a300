import { useMemo, type ReactNode } from 'react';
import { highlightSql, type HighlightStyle } from '../../sql/highlight-sql';
import { Text, type Tone } from '../Text';

const TONES: Record<HighlightStyle, Tone> = {
  keyword: 'keyword',
  function: 'link',
  string: 'success',
  number: 'warning',
  comment: 'muted',
  plain: 'foreground',
};

interface Props {
  sql: string;
  /** The session's `sql_mode`, which decides where a string ends. */
  sqlMode?: string;
  /** Background and padding classes. */
  className?: string;
}

/** Highlighted, selectable SQL. Long lines wrap, so no part of a statement is hidden. */
export function SqlText({ sql, sqlMode, className = '' }: Props): ReactNode {
  const spans = useMemo(() => highlightSql(sql, { sqlMode }), [sql, sqlMode]);
  return (
    <Text variant="code" selectable className={`leading-5 ${className}`}>
      {spans.map(({ text, style }, index) => (
        <Text
          key={index}
          variant="code"
          tone={TONES[style]}
          className="leading-5"
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}
