import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListSection } from '../../../components/ListSection';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetTitleBar } from '../../../components/sheets/SheetTitleBar';
import { Text } from '../../../components/Text';
import { parseColumnType } from '../../../tables/column-type';
import { formatCell } from '../../../tables/format-cell';
import type { FieldControlProps } from './field-props';
import { getPlaceholder } from './get-placeholder';

type SheetProps = Pick<
  FieldControlProps,
  'column' | 'text' | 'onChangeText'
> & { onClose: () => void };

const MemberSheet = defineSheet(
  ({ column, text, onChangeText, onClose }: SheetProps) => {
    const { kind, members } = parseColumnType(column.type);
    const isSet = kind === 'set';
    const isChosen = (member: string): boolean =>
      isSet && text ? text.split(',').includes(member) : member === text;

    function chooseMember(member: string): void {
      if (isSet) {
        // The database lists a SET's members in their declared order.
        onChangeText(
          members
            .filter(other =>
              other === member ? !isChosen(other) : isChosen(other),
            )
            .join(','),
        );
      } else {
        onChangeText(member);
        onClose();
      }
    }

    return (
      <Sheet
        label={column.name}
        kind="menu"
        header={<SheetTitleBar title={column.name} onClose={onClose} />}
        onClose={onClose}
      >
        <ListSection>
          {members.map(member => (
            <Pressable
              key={member}
              role={isSet ? 'checkbox' : 'radio'}
              aria-checked={isChosen(member)}
              onPress={() => chooseMember(member)}
              className="min-h-11 flex-row items-center gap-3 px-4 py-2 active:bg-fill"
            >
              <Text tone={member ? 'foreground' : 'muted'} className="flex-1">
                {formatCell(member)}
              </Text>
              {isChosen(member) && <Icon icon={Check} tone="link" />}
            </Pressable>
          ))}
        </ListSection>
      </Sheet>
    );
  },
);

/** Chooses one member of an ENUM, or any members of a SET. */
export function MemberPicker({
  column,
  value,
  text,
  onChangeText,
}: FieldControlProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isSet = parseColumnType(column.type).kind === 'set';
  const label =
    (isSet ? text?.replaceAll(',', ', ') : text) ||
    getPlaceholder(column, value);
  return (
    <>
      <Text
        aria-hidden
        tone={text ? 'foreground' : 'muted'}
        className={`mb-2 mt-0.5 max-w-full ${text ? '' : 'italic'}`}
      >
        {label}
      </Text>
      {/* Covers the column's name and value, which leaves the space after the value to a badge. */}
      <Pressable
        role="combobox"
        aria-label={column.name}
        aria-valuetext={label}
        onPress={() => setIsOpen(true)}
        className="absolute inset-x-0 -top-5 bottom-0 items-end justify-center active:bg-card/40"
      >
        <View className={`mb-2 ${column.nullable ? '' : '-mr-1.5'}`}>
          <Icon icon={ChevronsUpDown} tone="muted" size={16} />
        </View>
      </Pressable>
      {isOpen && (
        <MemberSheet
          column={column}
          text={text}
          onChangeText={onChangeText}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
