import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { useLocation } from 'react-admin';
import { api, readData } from '../api/client';
import { AuthForm } from './AuthForm';
import { AuthPage } from './AuthPage';
import { NewPasswordInput } from './inputs';
import { signInAndReload } from './signInAndReload';

export function InvitationPage(): ReactElement {
  const token = new URLSearchParams(useLocation().search).get('token') ?? '';

  async function acceptInvitation({ password }: { password: string }) {
    const { email } = await readData(
      api.POST('/staff/auth/invitation', {
        body: { token, password },
      }),
    );
    await signInAndReload(email, password);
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
