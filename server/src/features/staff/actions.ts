import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../../db/database.js';
import { getSqlState, UNIQUE_VIOLATION } from '../../db/errors.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { ApiError, createValidationError } from '../../http/errors.js';
import {
  applyChanges,
  createAlreadyCreatedError,
} from '../../http/recordChanges.js';
import { revokeSessions } from '../auth/sessions.js';
import {
  sessions,
  staffInvitations,
  users,
  type User,
} from '../auth/tables.js';
import { generateToken } from '../auth/tokens.js';
import { createUser } from '../auth/users.js';
import { unassignQuestions } from '../questions/editorActions.js';
import { queueInvitation } from './invitations.js';
import { getStaffUser, isAvailableStaff, type StaffUser } from './queries.js';
import { staffUpdateSchema, type staffInvitationSchema } from './schemas.js';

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

/** Runs `write` under the lock without which two editors could deactivate each other at once. */
async function writeStaffUsers<Result>(
  db: Database,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  try {
    return await db.transaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, 'staff_users');
      return write(transaction);
    });
  } catch (error) {
    if (getSqlState(error) !== UNIQUE_VIOLATION) throw error;
    throw createValidationError({
      email: 'Un compte utilise déjà cette adresse. Choisissez-en une autre.',
    });
  }
}

async function requireAvailableEditor(transaction: Database): Promise<void> {
  if ((await transaction.$count(users, isAvailableStaff('editor'))) > 0) return;
  throw new ApiError(
    409,
    'last_editor',
    'Le dernier compte de la rédaction ne peut pas être désactivé.',
  );
}

/** Returns the user, whose invitation stays locked and therefore pending until the commit. */
async function lockInvitation(
  transaction: Database,
  id: string,
): Promise<StaffUser> {
  await transaction
    .select()
    .from(staffInvitations)
    .where(eq(staffInvitations.userId, id))
    .for('update');
  const user = await getStaffUser(transaction, id);
  if (user.isInvitationPending) return user;
  throw new ApiError(
    409,
    'no_pending_invitation',
    'Ce compte n’a pas d’invitation en attente.',
  );
}

/** The link that was already mailed stops working at once. */
async function replaceInvitation(
  transaction: Database,
  id: string,
): Promise<void> {
  await lockInvitation(transaction, id);
  await transaction
    .update(staffInvitations)
    .set({ tokenHash: null })
    .where(eq(staffInvitations.userId, id));
  await queueInvitation(transaction, id);
}

async function saveStaffUser(
  transaction: Database,
  previous: StaffUser,
  values: z.output<typeof staffUpdateSchema> & { version: number },
): Promise<StaffUser> {
  const { id } = previous;
  const { email, role, isActive } = values;
  if (email !== previous.email || role !== previous.role)
    await replaceInvitation(transaction, id);
  if (role !== previous.role) await unassignQuestions(transaction, id);
  await transaction
    .update(users)
    .set({
      ...values,
      scholarTitle: resolveScholarTitle(role, values.scholarTitle),
      updatedAt: new Date(),
    })
    .where(eq(users.id, id));
  if (!isActive) {
    await requireAvailableEditor(transaction);
    await revokeSessions(transaction, eq(sessions.userId, id));
  }
  return getStaffUser(transaction, id);
}

export function inviteStaffUser(
  db: Database,
  {
    id = randomUUID(),
    ...input
  }: z.output<typeof staffInvitationSchema> & { id?: string },
): Promise<StaffUser> {
  return writeStaffUsers(db, async (transaction) => {
    if ((await transaction.$count(users, eq(users.id, id))) > 0) {
      const previous = await lockInvitation(transaction, id);
      if (previous.version !== 1) throw createAlreadyCreatedError();
      return saveStaffUser(transaction, previous, {
        ...input,
        isActive: true,
        version: 1,
      });
    }
    await createUser(transaction, {
      ...input,
      id,
      scholarTitle: resolveScholarTitle(input.role, input.scholarTitle),
      // Nobody knows this password: the invited user replaces it.
      password: generateToken(),
    });
    await transaction.insert(staffInvitations).values({ userId: id });
    await queueInvitation(transaction, id);
    return getStaffUser(transaction, id);
  });
}

export function updateStaffUser(
  db: Database,
  id: string,
  changes: { version: number },
): Promise<StaffUser> {
  return writeStaffUsers(db, async (transaction) => {
    const previous = await getStaffUser(transaction, id);
    const input = applyChanges(staffUpdateSchema, previous, changes);
    if (!input) return previous;
    return saveStaffUser(transaction, previous, {
      ...input,
      version: previous.version + 1,
    });
  });
}

export function deleteInvitation(db: Database, id: string): Promise<void> {
  return writeStaffUsers(db, async (transaction) => {
    await lockInvitation(transaction, id);
    await unassignQuestions(transaction, id);
    await transaction.delete(users).where(eq(users.id, id));
  });
}
