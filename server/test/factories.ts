import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Context } from '../src/context.js';
import { getOnlyRow } from '../src/db/database.js';
import { hashPassword } from '../src/features/auth/passwords.js';
import { createSession } from '../src/features/auth/sessions.js';
import { users, type User } from '../src/features/auth/tables.js';
import { generateToken, hashToken } from '../src/features/auth/tokens.js';
import { devices } from '../src/features/devices/tables.js';
import { newsItems, type NewsRow } from '../src/features/news/tables.js';
import { DEVICE_TOKEN_HEADER } from '../src/http/caller.js';

export const TEST_PASSWORD = 'mot de passe de test';

const passwordHash = await hashPassword(TEST_PASSWORD);

/** Pass `headers` to supertest's `.set()` to call as this user or device. */
interface Credentials {
  token: string;
  headers: Record<string, string>;
}

export async function createSignedInUser(
  { db }: Context,
  role: User['role'],
  overrides: Partial<User> = {},
): Promise<User & Credentials> {
  const user = getOnlyRow(
    await db
      .insert(users)
      .values({
        email: `${role}-${randomUUID()}@oulfa.test`,
        displayName: `Test ${role}`,
        scholarTitle: role === 'scholar' ? 'Imam' : null,
        passwordHash,
        role,
        ...overrides,
      })
      .returning(),
  );
  const token = await createSession(db, user.id, 60 * 60_000);
  return { ...user, token, headers: { Authorization: `Bearer ${token}` } };
}

export async function createDevice(
  { db }: Context,
  userId: string | null = null,
): Promise<{ id: string } & Credentials> {
  const id = randomUUID();
  const token = generateToken();
  await db
    .insert(devices)
    .values({ id, userId, platform: 'android', tokenHash: hashToken(token) });
  return { id, token, headers: { [DEVICE_TOKEN_HEADER]: token } };
}

export async function createNewsItem(
  { db }: Context,
  overrides: Partial<NewsRow> = {},
): Promise<NewsRow> {
  return getOnlyRow(
    await db
      .insert(newsItems)
      .values({
        category: 'general',
        title: 'Portes ouvertes',
        body: 'La mosquée vous accueille **samedi**.',
        status: 'published',
        publishedAt: new Date(),
        ...overrides,
      })
      .returning(),
  );
}

export function createPngImage(width = 40, height = 30): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}
