import type { ReactNode } from 'react';
import { TextField } from '../../../components/TextField';
import { parseColumnType } from '../../../tables/column-type';
import { findForeignKey } from '../../../tables/relationships';
import { getKeyboardType } from '../components/input-props';
import type { FieldControlProps } from './field-props';
import { CONTROL_CLASS } from './FieldFrame';
import { getPlaceholder } from './get-placeholder';
import { ParentLabel } from './ParentLabel';

/** A longer VARCHAR usually holds prose. */
const MAX_SINGLE_LINE_SIZE = 255;

export function FieldInput({
  target,
  column,
  cell,
  value,
  text,
  focusProps,
  onChangeText,
}: FieldControlProps): ReactNode {
  const { kind, size } = parseColumnType(column.type);
  const isMonospace = kind === 'json' || kind === 'binary';
  const isMultiline =
    isMonospace ||
    (kind === 'text' && (size ?? Infinity) > MAX_SINGLE_LINE_SIZE) ||
    // A single-line input would drop the stored line breaks.
    (typeof cell === 'string' && /[\r\n]/.test(cell));
  const foreignKey = findForeignKey(target.page.request.table, column.name);
  const sizeClass = isMultiline ? 'mb-2 mt-0.5 max-h-44' : CONTROL_CLASS;
  return (
    <>
      <TextField
        {...focusProps}
        label={column.name}
        value={text ?? ''}
        placeholder={getPlaceholder(column, value)}
        keyboardType={getKeyboardType(column)}
        isMonospace={isMonospace && Boolean(text)}
        multiline={isMultiline}
        hitSlop={isMultiline ? { top: 20, bottom: 8 } : undefined}
        returnKeyType={isMultiline ? 'default' : 'next'}
        submitBehavior={isMultiline ? 'newline' : 'submit'}
        onChangeText={onChangeText}
        className={`flex-1 ${sizeClass} ${text ? 'not-italic' : 'italic'}`}
      />
      {foreignKey?.columns.length === 1 && text ? (
        <ParentLabel foreignKey={foreignKey} column={column} input={text} />
      ) : null}
    </>
  );
}
