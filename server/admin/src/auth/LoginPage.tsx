import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useLogin } from 'react-admin';
import { AuthForm } from './AuthForm';
import { AuthPage } from './AuthPage';
import { CurrentPasswordInput, EmailInput } from './inputs';

export function LoginPage(): ReactElement {
  const login = useLogin();
  return (
    <AuthPage title="Oulfa" description="Espace de la rédaction et des savants">
      <AuthForm submitLabel="Se connecter" onSubmit={login}>
        <EmailInput />
        <CurrentPasswordInput />
      </AuthForm>
      <Button href="#/password-reset" fullWidth sx={{ mt: 1.5 }}>
        Mot de passe oublié&nbsp;?
      </Button>
    </AuthPage>
  );
}
