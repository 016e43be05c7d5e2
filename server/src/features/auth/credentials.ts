import type { Context } from '../../context.js';
import {
  createInvalidCredentialsError,
  createValidationError,
} from '../../http/errors.js';
import {
  consumeRateLimit,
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

/** High, because a whole congregation can share one address. */
const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'signInByIpAddress',
  maxAttempts: 300,
  windowSec: 15 * 60,
};

interface SignInAttempt {
  email: string;
  password: string;
  ipAddress: string | undefined;
}

/** Returns the active user with these credentials. Every refusal is the same 401. */
export async function verifyCredentials(
  { db, pool }: Pick<Context, 'db' | 'pool'>,
  { email, password, ipAddress }: SignInAttempt,
  allowedRoles: User['role'][],
): Promise<User> {
  await consumeRateLimit(pool, IP_ADDRESS_LIMIT, ipAddress);
  await consumeRateLimit(pool, ACCOUNT_LIMIT, email);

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

/** Checks a signed-in user's password. It refuses with 400, because the session is still valid. */
export async function confirmPassword(
  pool: Context['pool'],
  user: User,
  password: string,
): Promise<void> {
  await consumeRateLimit(pool, ACCOUNT_LIMIT, user.id);
  if (!(await verifyPassword(user.passwordHash, password))) {
    throw createValidationError({ password: 'Mot de passe incorrect.' });
  }
  await resetRateLimit(pool, ACCOUNT_LIMIT, user.id);
}
