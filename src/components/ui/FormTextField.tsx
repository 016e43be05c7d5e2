import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values, FieldPathByValue<Values, string>>,
  'control' | 'name' | 'rules'
> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
