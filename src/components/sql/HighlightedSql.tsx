import { useMemo, type ReactNode } from 'react';
import { highlightSql, type HighlightStyle } from '../../sql/highlight-sql';
import { Text, type Tone } from '../Text';

/** Each span is a component and the text is one native view, so a device cannot draw much more. */
export const MAX_HIGHLIGHTED_LENGTH = 5000;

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
  isSelectable?: boolean;
}

export function HighlightedSql({
  sql,
  sqlMode,
  isSelectable = false,
}: Props): ReactNode {
  const spans = useMemo(() => highlightSql(sql, { sqlMode }), [sql, sqlMode]);
  return (
    <Text
      variant="code"
      selectable={isSelectable}
      // Android wraps an input this way, and `SqlEditor` needs the same line breaks.
      textBreakStrategy="simple"
      className="leading-5"
    >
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
