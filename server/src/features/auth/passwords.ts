import argon2 from 'argon2';

/** OWASP's argon2id parameters: 19 MiB, 2 iterations, 1 lane. */
const HASH_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

// Keyboards differ in how they encode accented letters, hence the normalization.
export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal unknown accounts. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) {
    return argon2.verify(passwordHash, password.normalize('NFKC'));
  }
  await hashPassword(password);
  return false;
}
