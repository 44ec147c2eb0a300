import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { isPartialValue } from '../../../tables/cell';
import { parseColumnType } from '../../../tables/column-type';
import { formatCell } from '../../../tables/format-cell';
import { getInitialValue, isWritableColumn } from '../../../tables/row-draft';
import type { FieldControlProps, FieldProps } from './field-props';
import { FieldAccessories } from './FieldAccessories';
import { FieldFrame } from './FieldFrame';
import { FieldInput } from './FieldInput';
import { MemberPicker } from './MemberPicker';
import { OversizedValue } from './OversizedValue';
import { PartialField } from './PartialField';

const BADGE_CHARACTER_COUNT = 24;
/** The size of a TEXT column. A native input lays out all of its text on every keystroke. */
const MAX_INPUT_LENGTH = 65_535;

function ReadOnlyField({ column, cell }: FieldProps): ReactNode {
  const icon = column.isPk ? (
    <Icon icon={KeyRound} tone="warning" />
  ) : (
    <Icon icon={Lock} tone="muted" size={16} />
  );
  return (
    <FieldFrame column={column} accessory={icon}>
      <Text
        tone="muted"
        numberOfLines={2}
        selectable
        className="mb-2 mt-0.5 shrink"
      >
        {cell === undefined ? t('tables.editor.automatic') : formatCell(cell)}
      </Text>
    </FieldFrame>
  );
}

/** Shows what a changed field held before, and restores that when pressed. */
function RevertBadge({ column, cell, onChange }: FieldProps): ReactNode {
  const isNewRow = cell === undefined;
  if (isNewRow && column.default === null) {
    return null;
  }
  const label = isNewRow
    ? t('tables.editor.useDefault')
    : t('tables.editor.was', {
        value: formatCell(cell, BADGE_CHARACTER_COUNT),
      });
  return (
    <Pressable
      role="button"
      aria-label={t('tables.editor.revert', { column: column.name })}
      accessibilityHint={label}
      hitSlop={{ top: 10, bottom: 10 }}
      onPress={() => onChange(column.name)}
      className="mb-1.5 max-w-full active:opacity-60"
    >
      <Badge tone={isNewRow ? 'muted' : 'warning'} icon={Undo2} label={label} />
    </Pressable>
  );
}

function FieldControl(props: FieldControlProps): ReactNode {
  const { column, text } = props;
  if (parseColumnType(column.type).members.length > 0) {
    return <MemberPicker {...props} />;
  }
  return text && text.length > MAX_INPUT_LENGTH ? (
    <OversizedValue {...props} />
  ) : (
    <FieldInput {...props} />
  );
}

/** One column of the row editor. Typing in a field renders no other. */
export const Field = memo((props: FieldProps): ReactNode => {
  const { column, cell, change, error, onChange } = props;
  if (!isWritableColumn(column)) {
    return <ReadOnlyField {...props} />;
  }
  if (cell && isPartialValue(cell)) {
    return <PartialField {...props} />;
  }
  const value = change ?? getInitialValue(cell);
  const controlProps = {
    ...props,
    value,
    text: value?.type === 'text' ? value.text : null,
    onChangeText: (text: string) =>
      onChange(column.name, { type: 'text', text }),
  };
  return (
    <FieldFrame
      column={column}
      error={error}
      accessory={<FieldAccessories {...controlProps} />}
    >
      <FieldControl {...controlProps} />
      {change && <RevertBadge {...props} />}
    </FieldFrame>
  );
});
