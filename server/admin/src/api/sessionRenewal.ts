import { getErrorCode } from './errors';
import { readSession } from './session';

/** Resolves to true once the user has signed in again, or to false when the user declines. */
type SignInPrompt = () => Promise<boolean>;

let promptSignIn: SignInPrompt | null = null;
let pendingPrompt: Promise<boolean> | null = null;

export function setSignInPrompt(prompt: SignInPrompt | null): void {
  promptSignIn = prompt;
}

/** Requests that are refused together share one prompt. */
async function renewSession(): Promise<boolean> {
  if (!promptSignIn) return false;
  pendingPrompt ??= promptSignIn().finally(() => {
    pendingPrompt = null;
  });
  return pendingPrompt;
}

export function getAuthorizationHeaders(): Record<string, string> {
  const session = readSession();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

/** Runs `send`, and runs it again after a new sign-in when the session has expired. */
export async function sendWithSession<Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  try {
    return await send(getAuthorizationHeaders());
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') throw error;
    if (!(await renewSession())) throw error;
    return send(getAuthorizationHeaders());
  }
}
