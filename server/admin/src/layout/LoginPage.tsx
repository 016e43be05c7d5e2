import {
  Alert,
  Box,
  Button,
  Card,
  CssBaseline,
  Stack,
  Typography,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import {
  Form,
  PasswordInput,
  required,
  TextInput,
  useLogin,
} from 'react-admin';
import { colors } from '../theme';
import { Logo } from './Logo';

export function LoginPage(): ReactElement {
  const login = useLogin();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(credentials: object): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    await login(credentials).catch((error: Error) =>
      setErrorMessage(error.message),
    );
    setIsPending(false);
  }

  return (
    <Box
      component="main"
      sx={{
        minHeight: '100vh',
        display: 'grid',
        placeItems: 'center',
        p: 2,
        background: `linear-gradient(160deg, ${colors.primary}, ${colors.darkSurface})`,
      }}
    >
      <CssBaseline />
      <Card sx={{ width: '100%', maxWidth: 400, p: 4 }}>
        <Stack spacing={0.5} sx={{ alignItems: 'center', mb: 3 }}>
          <Logo size={72} />
          <Typography variant="h5" component="h1" sx={{ pt: 1.5 }}>
            Oulfa
          </Typography>
          <Typography variant="body2" sx={{ color: 'text.secondary' }}>
            Espace de la rédaction et des savants
          </Typography>
        </Stack>
        <Form onSubmit={signIn} noValidate disableInvalidFormNotification>
          <TextInput
            source="email"
            label="Adresse e-mail"
            type="email"
            autoComplete="username"
            autoFocus
            validate={required()}
          />
          <PasswordInput
            source="password"
            label="Mot de passe"
            autoComplete="current-password"
            validate={required()}
          />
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
            Se connecter
          </Button>
        </Form>
      </Card>
    </Box>
  );
}
