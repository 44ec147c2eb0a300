import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import type { ForeignKey } from '../../../database/schema';
import { t } from '../../../i18n';
import { isBooleanType, parseColumnType } from '../../../tables/column-type';
import { findForeignKey } from '../../../tables/relationships';
import type { FieldControlProps } from './field-props';
import { LookupSheet } from './LookupSheet';

/** Turning NULL off brings back the text that turning it on replaced. */
function NullToggle({
  column,
  value,
  text,
  onChange,
  onChangeText,
}: FieldControlProps): ReactNode {
  const { kind, members } = parseColumnType(column.type);
  const [replacedText, setReplacedText] = useState<string | null>(null);
  const isNull = value ? value.type === 'null' : column.default === null;

  function toggleNull(): void {
    if (isNull) {
      const blankText = kind === 'enum' ? members[0] : undefined;
      onChangeText(replacedText ?? blankText ?? '');
    } else {
      setReplacedText(text);
      onChange(column.name, { type: 'null' });
    }
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={t('tables.editor.setNull', { column: column.name })}
      aria-checked={isNull}
      onPress={toggleNull}
      hitSlop={2}
      className="min-h-10 justify-center active:opacity-60"
    >
      <Badge
        label={t('grid.null')}
        tone={isNull ? 'link' : 'muted'}
        icon={isNull ? Check : undefined}
      />
    </Pressable>
  );
}

function LookupButton({
  foreignKey,
  column,
  onChange,
}: FieldControlProps & { foreignKey: ForeignKey }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        size="small"
        icon={Search}
        isIconOnly
        label={t('tables.editor.lookUp', { column: column.name })}
        onPress={() => setIsOpen(true)}
        className={column.nullable ? '' : '-mr-2'}
      />
      {isOpen && (
        <LookupSheet
          foreignKey={foreignKey}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The shortcuts that suit a field's column. */
export function FieldAccessories(props: FieldControlProps): ReactNode {
  const { target, column, value, text, onChange, onChangeText } = props;
  const { kind } = parseColumnType(column.type);
  const foreignKey = findForeignKey(target.page.request.table, column.name);
  return (
    <>
      {foreignKey && <LookupButton {...props} foreignKey={foreignKey} />}
      {isBooleanType(column.type) && (
        <Toggle
          label={t('tables.editor.toggle', { column: column.name })}
          value={/[1-9]/.test((value ? text : column.default) ?? '')}
          onChange={isOn => onChangeText(isOn ? '1' : '0')}
        />
      )}
      {['date', 'datetime', 'timestamp'].includes(kind) && (
        <Pressable
          role="button"
          aria-label={t('tables.editor.setNow', { column: column.name })}
          onPress={() => onChange(column.name, { type: 'now' })}
          hitSlop={4}
          className="min-h-9 min-w-9 items-end justify-center active:opacity-60"
        >
          <Text variant="footnote" tone="link" className="font-semibold">
            {t('tables.editor.now')}
          </Text>
        </Pressable>
      )}
      {column.nullable && <NullToggle {...props} />}
    </>
  );
}
