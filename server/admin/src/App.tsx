import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router';
import { InvitationPage } from './auth/InvitationPage';
import { LoginPage } from './auth/LoginPage';
import { PasswordResetPage } from './auth/PasswordResetPage';
import { authProvider } from './authProvider';
import { dataProvider } from './api/dataProvider';
import { getErrorCode } from './api/errors';
import { DashboardPage } from './dashboard/DashboardPage';
import { WAITING_WORK_KEY } from './dashboard/useWaitingWork';
import { i18nProvider } from './i18nProvider';
import { AdminLayout } from './layout/AdminLayout';
import { resources } from './resources';
import { theme } from './theme';

/** A refusal is final. A request that got no response is sent once more. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && getErrorCode(error) === undefined;
}

// By default, a request made offline waits with no message.
const queryClient = new QueryClient({
  // Any write may change the counts in the menu.
  mutationCache: new MutationCache({
    onSuccess(): void {
      void queryClient.invalidateQueries({ queryKey: WAITING_WORK_KEY });
    },
  }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: shouldRetry },
    mutations: { networkMode: 'always' },
  },
});

export function App(): ReactElement {
  return (
    <Admin
      title="Oulfa"
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      dashboard={DashboardPage}
      layout={AdminLayout}
      loginPage={LoginPage}
      theme={theme}
      darkTheme={null}
      requireAuth
      disableTelemetry
    >
      {resources.map(({ label, section, roles, ...props }) => (
        <Resource key={props.name} options={{ label }} {...props} />
      ))}
      <CustomRoutes noLayout>
        <Route path="/invitation" element={<InvitationPage />} />
        <Route path="/password-reset" element={<PasswordResetPage />} />
      </CustomRoutes>
    </Admin>
  );
}
