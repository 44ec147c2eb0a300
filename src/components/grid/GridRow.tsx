import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Cell } from '../../tables/cell';
import type { ColumnWindow } from './grid-layout';
import { GridCell } from './GridCell';

interface Props {
  row: Cell[];
  rowIndex: number;
  height: number;
  columnWindow: ColumnWindow;
  isSelected: boolean;
  isLinkCell?: (rowIndex: number, columnIndex: number) => boolean;
  onPressCell: (rowIndex: number, columnIndex: number) => void;
}

export const GridRow = memo(
  ({
    row,
    rowIndex,
    height,
    columnWindow,
    isSelected,
    isLinkCell,
    onPressCell,
  }: Props): ReactNode => (
    <View
      role="row"
      style={{ top: rowIndex * height, height, ...columnWindow.padding }}
      className={`absolute inset-x-0 flex-row border-b border-border ${
        isSelected ? 'bg-link/10' : 'bg-link/0'
      }`}
    >
      {columnWindow.columns.map(({ column, index, width }) => (
        <GridCell
          key={index}
          cell={row[index] ?? null}
          columnName={column.name}
          rowIndex={rowIndex}
          columnIndex={index}
          width={width}
          isNumeric={column.isNumeric}
          isLink={isLinkCell?.(rowIndex, index) ?? false}
          onPress={onPressCell}
        />
      ))}
    </View>
  ),
);
