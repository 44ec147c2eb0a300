import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { FieldRow } from '../../../components/FieldRow';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import type { ConnectionFormValues } from '../../../connections/connection-form';
import { useConnectionForm } from '../hooks/use-connection-form';
import { SecretField } from './SecretField';

type TextFieldName = FieldPathByValue<ConnectionFormValues, string>;

interface Props extends TextFieldProps {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
  /** Shown instead of `label` where the section's heading says the rest. */
  shortLabel?: string;
  isSecret?: boolean;
}

export function TextRow({
  name,
  nextName,
  shortLabel,
  isSecret = false,
  ...props
}: Props): ReactNode {
  const { control, setFocus, trigger } = useConnectionForm();
  const { field, fieldState } = useController({ control, name });
  const Field = isSecret ? SecretField : TextField;

  function handleChange(text: string): void {
    field.onChange(text);
    // The form revalidates by itself only after Save, not after Test.
    if (fieldState.invalid) {
      void trigger(name);
    }
  }

  return (
    <FieldRow
      label={shortLabel ?? props.label}
      error={fieldState.error?.message}
    >
      <Field
        ref={field.ref}
        value={field.value}
        onChangeText={handleChange}
        autoComplete="off"
        returnKeyType={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextName && setFocus(nextName)}
        className="min-h-11 flex-1"
        {...props}
      />
    </FieldRow>
  );
}
