import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactNode } from 'react';
import { Pressable, Text } from 'react-native';
import { isLongText, type Cell } from '../../tables/cell';
import { formatCell, isPlaceholderCell } from '../../tables/format-cell';
import { Icon } from '../Icon';

interface Props {
  cell: Cell;
  columnName: string;
  rowIndex: number;
  columnIndex: number;
  width: number;
  isNumeric: boolean;
  isLink: boolean;
  onPress: (rowIndex: number, columnIndex: number) => void;
}

function getTextClass(cell: Cell, isLink: boolean): string {
  if (isLink) {
    return 'text-link';
  }
  return isPlaceholderCell(cell)
    ? 'pr-px italic text-muted'
    : 'text-foreground';
}

export const GridCell = memo(
  ({
    cell,
    columnName,
    rowIndex,
    columnIndex,
    width,
    isNumeric,
    isLink,
    onPress,
  }: Props): ReactNode => {
    const text = formatCell(cell);
    return (
      <Pressable
        role={isLink ? 'link' : 'button'}
        aria-label={`${columnName}: ${text}`}
        onPress={() => onPress(rowIndex, columnIndex)}
        style={{ width, flexGrow: width }}
        className={`flex-row items-center gap-1 px-3 active:opacity-50 ${
          isNumeric ? 'justify-end' : 'justify-start'
        }`}
      >
        <Text
          numberOfLines={1}
          className={`shrink text-sm ${getTextClass(cell, isLink)} ${
            isNumeric ? 'tabular-nums' : ''
          }`}
        >
          {text}
        </Text>
        {isLink && <Icon icon={ArrowUpRight} tone="link" size={13} />}
        {isLongText(cell) && <Icon icon={Maximize2} tone="link" size={13} />}
      </Pressable>
    );
  },
);
