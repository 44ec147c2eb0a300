import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentType, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

cssInterop(BottomSheetTextInput, { className: 'style' });

export interface TextFieldProps extends InputProps {
  label: string;
  isMonospace?: boolean;
}

/**
 * An undecorated input with autocorrection and capitalization off by default.
 * Inside a bottom sheet it moves the sheet above the keyboard.
 */
export function TextField({
  label,
  isMonospace = false,
  className = '',
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const isInBottomSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    isInBottomSheet ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  // A line height would shift single-line text off centre on iOS.
  const fontClass = isMonospace ? 'font-mono text-[13px]' : 'text-[15px]';
  return (
    <Input
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      placeholderTextColor={palette.muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`min-w-0 p-0 text-foreground ${fontClass} ${className}`}
      {...props}
    />
  );
}
