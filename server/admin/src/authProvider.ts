import type { AuthProvider } from 'react-admin';
import { api, readData } from './api/client';
import { clearSession, readSession, saveSession } from './api/session';
import { fetchWithTimeout } from './api/sendRequest';
import { getAuthorizationHeaders } from './api/sessionRenewal';
import { resources } from './resources';

export const authProvider: AuthProvider = {
  async login(credentials: { email: string; password: string }) {
    saveSession(
      await readData(api.POST('/staff/auth/signin', { body: credentials })),
    );
  },

  async logout() {
    if (!readSession()) return;
    // The browser forgets the token even when the server cannot revoke it.
    await Promise.allSettled([
      api.POST('/staff/auth/signout', {
        headers: getAuthorizationHeaders(),
        fetch: fetchWithTimeout,
      }),
    ]);
    clearSession();
  },

  async checkAuth() {
    if (!readSession()) throw new Error('ra.auth.auth_check_error');
  },

  // Signing out would discard the open form: `SessionRenewalDialog` handles an expired session.
  async checkError() {},

  async getIdentity() {
    const user = readSession()?.user;
    return {
      id: user?.id ?? '',
      fullName: user?.displayName,
      email: user?.email,
    };
  },

  async getPermissions() {
    return readSession()?.user.role;
  },

  async canAccess({ resource }) {
    const role = readSession()?.user.role;
    const { roles = ['editor'] } =
      resources.find(({ name }) => name === resource) ?? {};
    return roles.some((allowedRole) => allowedRole === role);
  },
};
