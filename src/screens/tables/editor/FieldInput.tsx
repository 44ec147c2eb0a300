import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { estimateTextWidth } from '../../../charts/text-width';
import { TextField } from '../../../components/TextField';
import { parseColumnType } from '../../../tables/column-type';
import { findForeignKey } from '../../../tables/relationships';
import { getKeyboardType } from '../components/input-props';
import type { FieldControlProps } from './field-props';
import { getPlaceholder } from './get-placeholder';
import { ParentLabel } from './ParentLabel';

/** A longer VARCHAR usually holds prose. */
const MAX_SINGLE_LINE_SIZE = 255;
const FONT_SIZE = 15;
const MIN_WIDTH = 64;
const PARENT_LABEL_WIDTH = 120;
/** More than one line of the widest sheet holds. */
const MEASURED_CHARACTER_COUNT = 120;

/** Extends the input upwards over the field's label, which makes it a full-size touch target. */
const SINGLE_LINE_CLASS = '-mt-5 min-h-[50px] pb-1 pt-5';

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
  const sizeClass = isMultiline ? 'mb-2 mt-0.5 max-h-44' : SINGLE_LINE_CLASS;
  const placeholder = getPlaceholder(column, value);
  const { fontScale } = useWindowDimensions();
  // A badge beside the input wraps to the next line if this width does not fit.
  const contentWidth =
    estimateTextWidth(
      (text || placeholder).slice(0, MEASURED_CHARACTER_COUNT),
      FONT_SIZE,
    ) + (foreignKey ? PARENT_LABEL_WIDTH : 0);
  return (
    <View
      className="max-w-full grow flex-row"
      style={{ flexBasis: Math.max(contentWidth * fontScale, MIN_WIDTH) }}
    >
      <TextField
        {...focusProps}
        label={column.name}
        value={text ?? ''}
        placeholder={placeholder}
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
    </View>
  );
}
