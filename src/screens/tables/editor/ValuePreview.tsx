import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import type { Cell } from '../../../tables/cell';
import { formatCell } from '../../../tables/format-cell';

const PREVIEW_CHARACTER_COUNT = 120;

interface Props {
  cell: Cell;
}

/** The start of a long value, shown instead of its input. */
export function ValuePreview({ cell }: Props): ReactNode {
  return (
    <Text tone="muted" numberOfLines={2} className="mb-2 mt-0.5 w-full">
      {formatCell(cell, PREVIEW_CHARACTER_COUNT)}
    </Text>
  );
}
