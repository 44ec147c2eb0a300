import { isEqual } from 'es-toolkit';
import type { Column, Table } from '../database/schema';
import { convertToText, isPartialValue, type Cell } from './cell';
import { checkCapacity } from './check-capacity';
import { parseColumnType } from './column-type';
import { describeInvalidValue } from './invalid-value-error';
import { normalizeLineEndings, restoreLineEndings } from './line-endings';
import { parseValue } from './parse-value';
import type { TableRow } from './table-row';

/** `now` is the database's clock at the time of saving. */
export type FieldValue =
  | { type: 'text'; text: string }
  | { type: 'null' }
  | { type: 'now' };

/** The changed fields, by column name. */
export type RowDraft = ReadonlyMap<string, FieldValue>;

interface ParsedDraft {
  /** The valid fields, in the database's notation. */
  changes: RowDraft;
  /** A message for each invalid field, by column name. */
  errors: ReadonlyMap<string, string>;
}

/** Returns what an untouched field shows: nothing in a new row, or for a value that is not loaded. */
export function getInitialValue(
  cell: Cell | undefined,
): FieldValue | undefined {
  if (cell === undefined || isPartialValue(cell)) {
    return undefined;
  }
  if (cell === null) {
    return { type: 'null' };
  }
  const text = cell.length === 0 ? '' : convertToText(cell);
  return { type: 'text', text: normalizeLineEndings(text) };
}

export function canStoreEmptyValue(column: Column): boolean {
  return ['text', 'enum', 'set', 'binary'].includes(
    parseColumnType(column.type).kind,
  );
}

/** `cell` is undefined in a new row, where clearing a number or a date restores the column's default. */
export function isChangedValue(
  column: Column,
  cell: Cell | undefined,
  value: FieldValue,
): boolean {
  if (cell === undefined) {
    return (
      value.type !== 'text' || value.text !== '' || canStoreEmptyValue(column)
    );
  }
  if (cell === null || isPartialValue(cell) || value.type !== 'text') {
    return cell !== null || value.type !== 'null';
  }
  // Normalizing CRLF at most halves a text. The lengths spare converting megabytes on each keystroke.
  return (
    value.text.length < cell.length / 2 ||
    !isEqual(value, getInitialValue(cell))
  );
}

export function isWritableColumn(column: Column): boolean {
  return !column.autoIncrement && !column.isGenerated;
}

/** Even in strict mode, a NOT NULL ENUM without a declared default takes its first member. */
export function getDefaultText(column: Column): string | null {
  const { kind, members } = parseColumnType(column.type);
  const implicitDefault =
    kind === 'enum' && !column.nullable ? `'${members[0]}'` : null;
  return column.default ?? implicitDefault;
}

export function isRequiredColumn(column: Column): boolean {
  return (
    isWritableColumn(column) &&
    !column.nullable &&
    getDefaultText(column) === null
  );
}

function parseField(
  column: Column,
  cell: Cell | undefined,
  value: FieldValue,
): FieldValue {
  if (value.type !== 'text') {
    return value;
  }
  const type = parseColumnType(column.type);
  const text = parseValue(
    type,
    typeof cell === 'string'
      ? restoreLineEndings(value.text, cell)
      : value.text,
  );
  checkCapacity(type, text);
  return { type: 'text', text };
}

/** `row` is null for a new row. */
export function parseDraft(
  table: Table,
  row: TableRow | null,
  draft: RowDraft,
): ParsedDraft {
  const changes = new Map<string, FieldValue>();
  const errors = new Map<string, string>();
  table.columns.forEach((column, index) => {
    const value = draft.get(column.name);
    try {
      if (value) {
        changes.set(column.name, parseField(column, row?.cells[index], value));
      }
    } catch (error) {
      errors.set(column.name, describeInvalidValue(error));
    }
  });
  return { changes, errors };
}
