import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { FieldRow } from '../../../components/FieldRow';
import { TextField, type TextFieldProps } from '../../../components/TextField';

interface Props<Form extends FieldValues> extends TextFieldProps {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
}

/** A form row for a name or title. */
export function FormTextRow<Form extends FieldValues>({
  control,
  name,
  ...props
}: Props<Form>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldRow label={props.label} error={fieldState.error?.message}>
      <TextField
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        autoCapitalize="sentences"
        returnKeyType="done"
        className="min-h-11 flex-1"
        {...props}
      />
    </FieldRow>
  );
}
