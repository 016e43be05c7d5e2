import { getSessionStatus, type SessionStore } from '../../store/sessionStore';
import { OfflineError, type ApiErrorBody } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';

const KEYCHAIN_KEY = 'sessionToken';

export interface SessionToken {
  /** Reads the keychain once, or again after a failure. */
  load(): Promise<void>;
  getAuthorization(): string | null;
  save(token: string): Promise<void>;
  remove(): Promise<void>;
}

/** Keeps the bearer token in the keychain, and adds it to every request of a signed-in user. */
export function createSessionToken(
  { adapters: { secureStorage }, api, reportError }: CoreServices,
  store: SessionStore,
): SessionToken {
  let token: string | null = null;
  let loading: Promise<void> | undefined;

  async function readToken(): Promise<void> {
    await store.loaded;
    if (!store.getState().user) {
      // Rejects if the store failed to load, in which case the token may still have a user.
      await store.flush();
      // The iOS keychain survives a reinstall, and the stored user does not.
      return secureStorage.removeItem(KEYCHAIN_KEY);
    }
    token = await secureStorage.getItem(KEYCHAIN_KEY);
    if (!token) store.setState({ isExpired: true });
  }

  function load(): Promise<void> {
    loading ??= readToken().catch((error: unknown) => {
      loading = undefined;
      reportError(error);
    });
    return loading;
  }

  function getAuthorization(): string | null {
    return token && `Bearer ${token}`;
  }

  api.http.interceptors.request.use(async (request) => {
    await store.loaded;
    const isSignedIn = getSessionStatus(store.getState()) === 'signedIn';
    await load();
    if (!isSignedIn || request.headers.has('Authorization')) return request;
    if (token) request.headers.set('Authorization', getAuthorization());
    // Public content can still be read, but a member's write must not be taken for a visitor's.
    else if (request.method !== 'get') {
      throw new OfflineError('The session token is unavailable');
    }
    return request;
  });

  api.http.interceptors.response.use((response) => {
    const authorization = response.config.headers.get('Authorization');
    if (!authorization) return response;
    if (authorization !== getAuthorization()) {
      throw new OfflineError('The session ended before the response arrived');
    }
    const body = response.data as Partial<ApiErrorBody> | null;
    if (response.status === 401 && body?.code === 'unauthenticated') {
      store.setState({ isExpired: true });
    }
    return response;
  });

  return {
    load,
    getAuthorization,
    async save(newToken) {
      await load();
      await secureStorage.setItem(KEYCHAIN_KEY, newToken);
      token = newToken;
    },
    remove() {
      token = null;
      return secureStorage.removeItem(KEYCHAIN_KEY);
    },
  };
}
