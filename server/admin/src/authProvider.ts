import type { AuthProvider, HttpError } from 'react-admin';
import { callApi } from './api/client';
import { clearSession, readSession, saveSession } from './api/session';
import { resources } from './resources';

export const authProvider: AuthProvider = {
  async login(credentials: { email: string; password: string }) {
    saveSession(
      await callApi('post', '/staff/auth/signin', { body: credentials }),
    );
  },

  async logout() {
    if (!readSession()) return;
    // The browser forgets the token even when the server cannot revoke it.
    await Promise.allSettled([callApi('post', '/staff/auth/signout')]);
    clearSession();
  },

  async checkAuth() {
    if (!readSession()) throw new Error('ra.auth.auth_check_error');
  },

  async checkError(error: HttpError) {
    if (error.status !== 401) return;
    clearSession();
    throw new Error('ra.notification.logged_out');
  },

  async getIdentity() {
    const user = readSession()?.user;
    return { id: user?.id ?? '', fullName: user?.displayName };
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
