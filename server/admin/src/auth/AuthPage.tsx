import { Box, Card, CssBaseline, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Logo } from '../layout/Logo';
import { colors } from '../theme';

interface AuthPageProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The frame of the pages that need no session. */
export function AuthPage({
  title,
  description,
  children,
}: AuthPageProps): ReactElement {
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
        <Stack
          spacing={0.5}
          sx={{ alignItems: 'center', textAlign: 'center', mb: 3 }}
        >
          <Logo size={72} />
          <Typography variant="h5" component="h1" sx={{ pt: 1.5 }}>
            {title}
          </Typography>
          <Typography
            variant="body2"
            sx={{ color: 'text.secondary', overflowWrap: 'anywhere' }}
          >
            {description}
          </Typography>
        </Stack>
        {children}
      </Card>
    </Box>
  );
}
