import { useCallback, useState } from 'react';
import type { DatabaseSchema } from '../../../database/schema';
import type { CellValue } from '../../../database/query';
import type { Page } from '../../../tables/load-page';
import { findColumnIndex, getColumn } from '../../../tables/qualified-table';
import {
  isChangedValue,
  parseDraft,
  type FieldValue,
  type RowDraft,
} from '../../../tables/row-draft';
import type { TableRow } from '../../../tables/table-row';

/** A snapshot from when the editor opened, so that a refresh cannot change what an edit is compared with. */
export interface EditorTarget {
  schema: DatabaseSchema;
  page: Page;
  /** Null for a new row. */
  row: TableRow | null;
}

interface EditorState {
  /** The stored row that `draft` changes. */
  row: TableRow | null;
  draft: RowDraft;
  errors: ReadonlyMap<string, string>;
}

/** Without `value`, the field returns to its stored value or default. */
export type SetField = (columnName: string, value?: FieldValue) => void;

export interface RowEditor extends EditorState {
  setField: SetField;
  setWholeCell: (columnName: string, value: CellValue) => void;
  /** Replaces `row` after someone else changed it, and keeps the draft. */
  rebaseDraft: (currentRow: TableRow) => void;
  /** Returns the changes to write, or null after setting `errors`. */
  validateDraft: () => RowDraft | null;
}

export function useRowEditor(target: EditorTarget): RowEditor {
  const { table } = target.page.request;
  const [state, setState] = useState<EditorState>({
    row: target.row,
    draft: new Map(),
    errors: new Map(),
  });

  const setField = useCallback<SetField>(
    (columnName, value) =>
      setState(current => {
        const draft = new Map(current.draft);
        const errors = new Map(current.errors);
        const cell = current.row?.cells[findColumnIndex(table, columnName)];
        errors.delete(columnName);
        if (
          value &&
          isChangedValue(getColumn(table, columnName), cell, value)
        ) {
          draft.set(columnName, value);
        } else {
          draft.delete(columnName);
        }
        return { ...current, draft, errors };
      }),
    [table],
  );

  const setWholeCell = useCallback(
    (columnName: string, value: CellValue) => {
      const columnIndex = findColumnIndex(table, columnName);
      setState(({ row, ...rest }) => ({
        ...rest,
        row: row && {
          ...row,
          cells: row.cells.map((cell, index) =>
            index === columnIndex ? value : cell,
          ),
        },
      }));
    },
    [table],
  );

  return {
    ...state,
    setField,
    setWholeCell,
    rebaseDraft: row => setState(current => ({ ...current, row })),
    validateDraft() {
      const { changes, errors } = parseDraft(table, state.row, state.draft);
      setState({ ...state, errors });
      return errors.size === 0 ? changes : null;
    },
  };
}
