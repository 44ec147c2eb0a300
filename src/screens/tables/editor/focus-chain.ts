import { memoize } from 'es-toolkit';
import { Keyboard, type TextInput } from 'react-native';
import type { TextFieldProps } from '../../../components/TextField';

export type FocusProps = Pick<TextFieldProps, 'ref' | 'onSubmitEditing'>;

/** Returns a getter of stable props that make the return key of the input at `index` focus the next mounted one. */
export function createFocusChain(): (index: number) => FocusProps {
  const inputs: (TextInput | null)[] = [];
  return memoize(
    (index: number): FocusProps => ({
      ref(input) {
        inputs[index] = input;
      },
      onSubmitEditing() {
        const nextInput = inputs.slice(index + 1).find(Boolean);
        if (nextInput) {
          nextInput.focus();
        } else {
          Keyboard.dismiss();
        }
      },
    }),
  );
}
