import type { ReactElement } from 'react';
import { Admin, Resource } from 'react-admin';
import { authProvider } from './authProvider';
import { dataProvider } from './api/dataProvider';
import { i18nProvider } from './i18nProvider';
import { AdminLayout } from './layout/AdminLayout';
import { LoginPage } from './layout/LoginPage';
import { resources } from './resources';
import { theme } from './theme';

export function App(): ReactElement {
  return (
    <Admin
      title="Oulfa"
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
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
    </Admin>
  );
}
