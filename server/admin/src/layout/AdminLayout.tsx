import { CssBaseline, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { AppBar, Layout, TitlePortal } from 'react-admin';
import { SessionRenewalDialog } from '../auth/SessionRenewalDialog';
import { colors } from '../theme';
import { AdminMenu } from './AdminMenu';
import { Logo } from './Logo';

function AdminAppBar(): ReactElement {
  return (
    <AppBar alwaysOn toolbar={<></>}>
      <Stack
        direction="row"
        spacing={1.5}
        sx={{
          width: 220,
          pl: 1,
          alignItems: 'center',
          display: { xs: 'none', sm: 'flex' },
        }}
      >
        <Logo size={32} />
        <Typography
          variant="h6"
          component="span"
          sx={{ color: colors.goldOnDark }}
        >
          Oulfa
        </Typography>
      </Stack>
      <TitlePortal component="h1" />
    </AppBar>
  );
}

export function AdminLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Layout appBar={AdminAppBar} menu={AdminMenu} appBarAlwaysOn>
      <CssBaseline />
      {children}
      <SessionRenewalDialog />
    </Layout>
  );
}
