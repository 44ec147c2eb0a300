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
import type { FieldProps } from './field-props';
import { FieldAccessories } from './FieldAccessories';
import { FieldFrame } from './FieldFrame';
import { FieldInput } from './FieldInput';
import { MemberPicker } from './MemberPicker';
import { PartialField } from './PartialField';

const BADGE_CHARACTER_COUNT = 24;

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
      hitSlop={10}
      onPress={() => onChange(column.name)}
      className="mb-2 max-w-full self-start active:opacity-60"
    >
      <Badge tone={isNewRow ? 'muted' : 'warning'} icon={Undo2} label={label} />
    </Pressable>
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
  const Control =
    parseColumnType(column.type).members.length > 0 ? MemberPicker : FieldInput;
  return (
    <FieldFrame
      column={column}
      error={error}
      accessory={<FieldAccessories {...controlProps} />}
      footer={change && <RevertBadge {...props} />}
    >
      <Control {...controlProps} />
    </FieldFrame>
  );
});
