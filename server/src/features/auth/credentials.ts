import type { Context } from '../../context.js';
import {
  createInvalidCredentialsError,
  createValidationError,
} from '../../http/errors.js';
import {
  listClientCounters,
  type Client,
  type ClientLimits,
} from '../rateLimits/client.js';
import {
  consumeRateLimits,
  resetRateLimit,
  type RateLimit,
} from '../rateLimits/rateLimit.js';
import { verifyPassword } from './passwords.js';
import type { User } from './tables.js';
import { findUserByEmail } from './users.js';

const ACCOUNT_LIMIT: RateLimit = {
  name: 'signInByAccount',
  maxAttempts: 10,
  windowSec: 15 * 60,
};

const CLIENT_LIMITS: ClientLimits = {
  name: 'signIn',
  windowSec: 15 * 60,
  maxByDevice: 50,
  maxByIpAddress: 5000,
};

interface SignInAttempt {
  email: string;
  password: string;
  client: Client;
}

/** Returns the active user with these credentials. Every refusal is the same 401. */
export async function verifyCredentials(
  { db, pool }: Pick<Context, 'db' | 'pool'>,
  { email, password, client }: SignInAttempt,
  allowedRoles: User['role'][],
): Promise<User> {
  await consumeRateLimits(pool, [
    [ACCOUNT_LIMIT, email],
    ...listClientCounters(CLIENT_LIMITS, client),
  ]);

  const user = await findUserByEmail(db, email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (
    !isPasswordValid ||
    !user?.isActive ||
    !allowedRoles.includes(user.role)
  ) {
    throw createInvalidCredentialsError();
  }
  await resetSignInLimit(pool, email);
  return user;
}

export function resetSignInLimit(
  pool: Context['pool'],
  email: string,
): Promise<void> {
  return resetRateLimit(pool, ACCOUNT_LIMIT, email);
}

/** Checks that one of `passwords` is a signed-in user's. It refuses with 400, because the session is still valid. */
export async function confirmPassword(
  pool: Context['pool'],
  user: User,
  passwords: string[],
): Promise<void> {
  await consumeRateLimits(pool, [[ACCOUNT_LIMIT, user.id]]);
  for (const password of passwords) {
    if (await verifyPassword(user.passwordHash, password)) {
      return resetRateLimit(pool, ACCOUNT_LIMIT, user.id);
    }
  }
  throw createValidationError({ password: 'Mot de passe incorrect.' });
}
