import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { usePalette } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

function renderChevrons(): ReactElement {
  return <Icon icon={ChevronsUpDown} tone="muted" size={16} />;
}

/** A dropdown that fills the rest of its row. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = '',
}: Props<Value>): ReactNode {
  const palette = usePalette();
  const dropdownRef = useRef<IDropdownRef>(null);

  // An open list would stay above the app lock's cover.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      dropdownRef.current?.close(),
    );
    return () => subscription.remove();
  }, []);

  // The list opens in a Modal, outside the theme's variables, so it takes colours from the palette.
  function renderOption(option: Option<Value>): ReactElement {
    return (
      <View
        accessible
        role="menuitem"
        className="min-h-11 flex-row items-center gap-2 px-3 py-2"
      >
        <Text className="flex-1" style={{ color: palette.foreground }}>
          {option.label}
        </Text>
        {option.value === value && <Icon icon={Check} tone="link" />}
      </View>
    );
  }

  return (
    <View
      accessible
      role="combobox"
      aria-label={label}
      aria-valuetext={options.find(option => option.value === value)?.label}
      className="flex-1"
    >
      <Dropdown
        ref={dropdownRef}
        testID={label}
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: Option<Value>) => onChange(option.value)}
        placeholder={placeholder}
        renderItem={renderOption}
        renderRightIcon={renderChevrons}
        autoScroll={false}
        inverted={false}
        maxHeight={300}
        activeColor={palette.card}
        backgroundColor="#00000055"
        style={{ minHeight: 44 }}
        selectedTextProps={{ numberOfLines: 1 }}
        selectedTextStyle={{
          color: palette.foreground,
          fontSize: 15,
          paddingVertical: 13,
        }}
        placeholderStyle={{
          color: palette.muted,
          fontSize: 15,
          paddingVertical: 13,
        }}
        containerStyle={{
          backgroundColor: palette.card,
          borderColor: palette.border,
          borderWidth: 1,
          borderRadius: 14,
          overflow: 'hidden',
        }}
      />
    </View>
  );
}
