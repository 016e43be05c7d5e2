import { authProvider } from '../authProvider';

/**
 * `useLogin` works only on the login page: on a custom route, react-admin keeps its
 * "anonymous" state and signs the user out again. The reload also drops a token from the address.
 */
export async function signInAndReload(
  email: string,
  password: string,
): Promise<void> {
  await authProvider.login({ email, password });
  location.replace(import.meta.env.BASE_URL);
}
