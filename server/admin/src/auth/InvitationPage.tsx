import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useLocation, useLogin } from 'react-admin';
import { callApi } from '../api/client';
import { AuthForm } from './AuthForm';
import { AuthPage } from './AuthPage';
import { NewPasswordInput } from './inputs';

export function InvitationPage(): ReactElement {
  const login = useLogin();
  const token = new URLSearchParams(useLocation().search).get('token') ?? '';

  async function acceptInvitation({ password }: { password: string }) {
    const { email } = await callApi('post', '/staff/auth/invitation', {
      body: { token, password },
    });
    await login({ email, password });
  }

  return (
    <AuthPage
      title="Bienvenue dans l’équipe"
      description="Choisissez votre mot de passe pour activer votre compte."
    >
      <AuthForm submitLabel="Activer mon compte" onSubmit={acceptInvitation}>
        <NewPasswordInput />
      </AuthForm>
      <Button href="#/login" fullWidth sx={{ mt: 1.5 }}>
        Mon compte est déjà activé
      </Button>
    </AuthPage>
  );
}
