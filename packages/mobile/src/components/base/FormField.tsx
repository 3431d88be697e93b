// A TextField bound to one field of a react-hook-form form.

import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown while the field is invalid, in place of the schema's technical message. */
  invalidMessage: string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...textFieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.invalid ? invalidMessage : undefined}
    />
  );
}
