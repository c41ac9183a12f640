import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './number-field';
import { TextField, type TextFieldProps } from './text-field';

interface FormBinding<Values extends FieldValues, Value, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  /** Is called once the form holds a typed value. It is not called for `setValue`. */
  onEdit?: () => void;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
  ...fieldProps
}: Readonly<FormBinding<Values, string, Output> & TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { onChange: onEdit } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
  ...fieldProps
}: Readonly<
  FormBinding<Values, number | null, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>
>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { onChange: onEdit } });
  return (
    <NumberField
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
