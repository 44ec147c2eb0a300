export interface GridColumn {
  /** Need not be unique. */
  name: string;
  isNumeric: boolean;
  /** Text still reads with an ellipsis, unlike a number or a date. */
  isText?: boolean;
  /** A second header line, such as the column's type. */
  caption?: string;
  isPrimaryKey?: boolean;
  isForeignKey?: boolean;
}

export interface GridSort {
  columnIndex: number;
  direction: 'ascending' | 'descending';
}
