import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, Notice } from '../../components/ui';

interface SubmitButtonProps<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  variant?: 'primary' | 'danger';
  onPress: () => void;
}

/** A form's main button, under the error that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
  control,
  ...props
}: SubmitButtonProps<Values>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  const message = errors.root?.message;
  return (
    <>
      {message ? <Notice tone="error" message={message} /> : null}
      <Button {...props} isBusy={isSubmitting} />
    </>
  );
}
