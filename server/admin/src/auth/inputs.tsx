import type { ReactElement } from 'react';
import { minLength, PasswordInput, required, TextInput } from 'react-admin';

export function EmailInput(): ReactElement {
  return (
    <TextInput
      source="email"
      label="Adresse e-mail"
      type="email"
      autoComplete="username"
      autoFocus
      validate={required()}
    />
  );
}

export function CurrentPasswordInput({
  autoFocus,
}: {
  autoFocus?: boolean;
}): ReactElement {
  return (
    <PasswordInput
      source="password"
      label="Mot de passe"
      autoComplete="current-password"
      autoFocus={autoFocus}
      validate={required()}
    />
  );
}

export function NewPasswordInput(): ReactElement {
  return (
    <PasswordInput
      source="password"
      label="Nouveau mot de passe"
      helperText="8 caractères au moins."
      autoComplete="new-password"
      validate={[required(), minLength(8)]}
      sx={{ mb: 2 }}
    />
  );
}
