import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { useEffect, useState, type ReactElement } from 'react';
import { useGetIdentity, useLogout } from 'react-admin';
import { setSignInPrompt } from '../api/sessionRenewal';
import { authProvider } from '../authProvider';
import { AuthForm } from './AuthForm';
import { CurrentPasswordInput } from './inputs';

interface Prompt {
  resolve: (isSignedIn: boolean) => void;
}

/** Asks for the password over the current page, whose refused requests are then sent again. */
export function SessionRenewalDialog(): ReactElement {
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const email: string = useGetIdentity().identity?.email ?? '';
  const logout = useLogout();

  useEffect(() => {
    setSignInPrompt(() => new Promise((resolve) => setPrompt({ resolve })));
    return () => setSignInPrompt(null);
  }, []);

  function closePrompt(isSignedIn: boolean): void {
    prompt?.resolve(isSignedIn);
    setPrompt(null);
  }

  async function signIn({ password }: { password: string }): Promise<void> {
    await authProvider.login({ email, password });
    closePrompt(true);
  }

  function changeAccount(): void {
    closePrompt(false);
    void logout();
  }

  return (
    <Dialog open={prompt !== null} maxWidth="xs" fullWidth>
      <DialogTitle>Votre session a expiré</DialogTitle>
      <DialogContent sx={{ pb: 1 }}>
        <DialogContentText sx={{ mb: 2, overflowWrap: 'anywhere' }}>
          Saisissez le mot de passe de {email} pour continuer. Ce que vous avez
          écrit est toujours là.
        </DialogContentText>
        <AuthForm submitLabel="Se connecter" onSubmit={signIn}>
          <CurrentPasswordInput autoFocus />
        </AuthForm>
      </DialogContent>
      <DialogActions sx={{ justifyContent: 'space-between' }}>
        <Button onClick={changeAccount}>Changer de compte</Button>
        <Button onClick={() => closePrompt(false)}>Fermer</Button>
      </DialogActions>
    </Dialog>
  );
}
