import type { CellValue } from '../../../database/query';
import type { Column } from '../../../database/schema';
import type { Cell } from '../../../tables/cell';
import type { FieldValue } from '../../../tables/row-draft';
import type { FocusProps } from './focus-chain';
import type { EditorTarget, SetField } from './use-row-editor';

export interface FieldProps {
  target: EditorTarget;
  column: Column;
  /** The stored value. Undefined in a new row. */
  cell: Cell | undefined;
  /** Undefined while the field is untouched. */
  change: FieldValue | undefined;
  error: string | undefined;
  focusProps: FocusProps;
  onChange: SetField;
  onLoad: (columnName: string, value: CellValue) => void;
}

export interface FieldControlProps extends FieldProps {
  /** `change`, or else the stored value. */
  value: FieldValue | undefined;
  /** The text of `value`, or null if it has none, as with NULL. */
  text: string | null;
  onChangeText: (text: string) => void;
}
