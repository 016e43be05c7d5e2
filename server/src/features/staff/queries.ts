import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { z } from 'zod';
import { getOnlyRow, type Database } from '../../db/database.js';
import { getSqlState, UNIQUE_VIOLATION } from '../../db/errors.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { createVersionConflictError } from '../../http/crud.js';
import {
  ApiError,
  createValidationError,
  requireRow,
} from '../../http/errors.js';
import { revokeSessions } from '../auth/sessions.js';
import {
  sessions,
  staffInvitations,
  users,
  type User,
} from '../auth/tables.js';
import { generateToken } from '../auth/tokens.js';
import { createUser } from '../auth/users.js';
import { queueInvitation } from './invitations.js';
import type { staffInvitationSchema, staffUpdateSchema } from './schemas.js';

export type StaffUser = User & { isInvitationPending: boolean };

export const isStaff = inArray(users.role, ['editor', 'scholar']);

export async function toStaffUsers(
  db: Database,
  rows: User[],
): Promise<StaffUser[]> {
  const userIds = rows.map(({ id }) => id);
  const invitations = await db
    .select()
    .from(staffInvitations)
    .where(inArray(staffInvitations.userId, userIds));
  const invitedIds = new Set(invitations.map(({ userId }) => userId));
  return rows.map((row) => ({
    ...row,
    isInvitationPending: invitedIds.has(row.id),
  }));
}

export async function getStaffUser(
  db: Database,
  id: string,
): Promise<StaffUser> {
  const rows = await db
    .select()
    .from(users)
    .where(and(eq(users.id, id), isStaff));
  return requireRow(await toStaffUsers(db, rows));
}

function resolveScholarTitle(
  role: User['role'],
  scholarTitle: string | null,
): string | null {
  if (role !== 'scholar') return null;
  if (scholarTitle) return scholarTitle;
  throw createValidationError({
    scholarTitle: 'Indiquez le titre qui signera les réponses.',
  });
}

export async function inviteStaffUser(
  db: Database,
  input: z.output<typeof staffInvitationSchema>,
): Promise<StaffUser> {
  const scholarTitle = resolveScholarTitle(input.role, input.scholarTitle);
  try {
    return await db.transaction(async (transaction) => {
      // Nobody knows this password: the invited user replaces it.
      const password = generateToken();
      const values = { ...input, scholarTitle, password };
      const user = await createUser(transaction, values);
      await transaction.insert(staffInvitations).values({ userId: user.id });
      await queueInvitation(transaction, user.id);
      return { ...user, isInvitationPending: true };
    });
  } catch (error) {
    if (getSqlState(error) !== UNIQUE_VIOLATION) throw error;
    throw createValidationError({
      email: 'Un compte utilise déjà cette adresse. Choisissez-en une autre.',
    });
  }
}

/** An invited editor does not count, because that user may never sign in. */
async function requireActiveEditor(transaction: Database): Promise<void> {
  const invitedIds = transaction
    .select({ id: staffInvitations.userId })
    .from(staffInvitations);
  const editorCount = await transaction.$count(
    users,
    and(
      eq(users.role, 'editor'),
      eq(users.isActive, true),
      notInArray(users.id, invitedIds),
    ),
  );
  if (editorCount === 0) {
    throw new ApiError(
      409,
      'last_editor',
      'Le dernier compte de la rédaction ne peut pas être désactivé.',
    );
  }
}

export function updateStaffUser(
  db: Database,
  id: string,
  { version, ...input }: z.output<typeof staffUpdateSchema>,
): Promise<StaffUser> {
  return db.transaction(async (transaction) => {
    // Without this lock, two editors could deactivate each other at the same time.
    await acquireAdvisoryLock(transaction, 'staff_users');
    const previous = await getStaffUser(transaction, id);
    if (previous.version !== version) throw createVersionConflictError();
    const rows = await transaction
      .update(users)
      .set({
        ...input,
        scholarTitle: resolveScholarTitle(previous.role, input.scholarTitle),
        version: version + 1,
        updatedAt: new Date(),
      })
      .where(eq(users.id, id))
      .returning();
    if (!input.isActive) {
      await requireActiveEditor(transaction);
      await revokeSessions(transaction, eq(sessions.userId, id));
    }
    return { ...previous, ...getOnlyRow(rows) };
  });
}
