import { Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { required, TextInput } from 'react-admin';
import { api } from '../api/client';
import { AuthForm } from './AuthForm';
import { AuthPage } from './AuthPage';
import { EmailInput, NewPasswordInput } from './inputs';
import { signInAndReload } from './signInAndReload';

interface ConfirmStepProps {
  email: string;
  onRestart: () => void;
}

function ConfirmStep({ email, onRestart }: ConfirmStepProps): ReactElement {
  async function confirmReset(values: { code: string; password: string }) {
    await api.POST('/auth/password-reset/confirm', {
      body: { ...values, email },
    });
    await signInAndReload(email, values.password);
  }

  return (
    <AuthPage
      title="Nouveau mot de passe"
      description={`Si un compte existe pour ${email}, un code valable 10\u00a0minutes vient d’y être envoyé.`}
    >
      <AuthForm submitLabel="Changer le mot de passe" onSubmit={confirmReset}>
        <TextInput
          source="code"
          label="Code à 6 chiffres"
          autoComplete="one-time-code"
          autoFocus
          validate={required()}
        />
        <NewPasswordInput />
      </AuthForm>
      <Button fullWidth sx={{ mt: 1.5 }} onClick={onRestart}>
        Demander un nouveau code
      </Button>
    </AuthPage>
  );
}

export function PasswordResetPage(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);

  async function requestCode(body: { email: string }) {
    await api.POST('/auth/password-reset', { body });
    setEmail(body.email);
  }

  if (email) {
    return <ConfirmStep email={email} onRestart={() => setEmail(null)} />;
  }
  return (
    <AuthPage
      title="Mot de passe oublié"
      description="Vous recevrez un code pour en choisir un nouveau."
    >
      <AuthForm submitLabel="Recevoir un code" onSubmit={requestCode}>
        <EmailInput />
      </AuthForm>
      <Button href="#/login" fullWidth sx={{ mt: 1.5 }}>
        Retour à la connexion
      </Button>
    </AuthPage>
  );
}
