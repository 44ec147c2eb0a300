import { isEmptyObject, mapValues } from 'es-toolkit';
import {
  useForm,
  useFormContext,
  useWatch,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { Connection } from '../../../connections/connection';
import {
  toConnection,
  toFormValues,
  type ConnectionFormValues,
} from '../../../connections/connection-form';
import { findFormErrors } from '../../../connections/find-form-errors';

export type ConnectionForm = UseFormReturn<ConnectionFormValues>;

const resolver: Resolver<ConnectionFormValues> = values => {
  const errors = mapValues(findFormErrors(values), message => ({
    type: 'validate',
    message,
  }));
  return isEmptyObject(errors)
    ? { values, errors: {} }
    : { values: {}, errors };
};

export function useCreateConnectionForm(original: Connection): ConnectionForm {
  return useForm({ defaultValues: toFormValues(original), resolver });
}

export function useConnectionForm(): ConnectionForm {
  return useFormContext<ConnectionFormValues>();
}

/** Returns the connection that the form describes, and renders again on every change. */
export function useEditedConnection(): Connection {
  const { control } = useConnectionForm();
  return useWatch({ control, compute: toConnection });
}
