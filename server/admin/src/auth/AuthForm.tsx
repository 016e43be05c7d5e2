import { Alert, Button } from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Form } from 'react-admin';

interface AuthFormProps<Values> {
  submitLabel: string;
  /** The message of a rejection is shown above the button. */
  onSubmit: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

export function AuthForm<Values>({
  submitLabel,
  onSubmit,
  children,
}: AuthFormProps<Values>): ReactElement {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleSubmit(values: object): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    await onSubmit(values as Values).catch((error: Error) =>
      setErrorMessage(error.message),
    );
    setIsPending(false);
  }

  return (
    <Form onSubmit={handleSubmit} noValidate disableInvalidFormNotification>
      {children}
      {errorMessage && (
        <Alert severity="error" sx={{ mb: 2 }}>
          {errorMessage}
        </Alert>
      )}
      <Button
        type="submit"
        variant="contained"
        size="large"
        fullWidth
        loading={isPending}
      >
        {submitLabel}
      </Button>
    </Form>
  );
}
