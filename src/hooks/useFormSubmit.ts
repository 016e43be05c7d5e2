import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from '../services/api/ApiError';
import { useServices } from './useServices';

/**
 * Returns a function that validates `form` and runs `action`, once at a time.
 * `fieldNames` maps the server's field names to the form's. Any other failure goes to `errors.root`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldNames: Record<string, Path<Values>>,
  action: (values: Values) => Promise<void>,
): () => void {
  const { reportError } = useServices();
  const isRunningRef = useRef(false);

  function showError(error: unknown): void {
    if (!(error instanceof ApiError)) reportError(error);
    const fields = error instanceof ApiError ? error.body.fields : undefined;
    const fieldErrors = Object.entries(fieldNames).flatMap(([key, name]) =>
      fields?.[key] ? [{ name, message: fields[key] }] : [],
    );
    for (const { name, message } of fieldErrors) {
      form.setError(name, { message });
    }
    if (fieldErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void form
      .handleSubmit((values) => action(values).catch(showError))()
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}
