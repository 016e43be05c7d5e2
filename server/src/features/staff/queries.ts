import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { requireRow } from '../../http/errors.js';
import { staffInvitations, users, type User } from '../auth/tables.js';
import { questions } from '../questions/tables.js';

export type StaffUser = User & {
  isInvitationPending: boolean;
  openQuestionCount: number;
};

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
  const workloads = await db
    .select({ scholarId: questions.scholarId, questionCount: count() })
    .from(questions)
    .where(eq(questions.status, 'assigned'))
    .groupBy(questions.scholarId);
  return rows.map((row) => ({
    ...row,
    isInvitationPending: invitedIds.has(row.id),
    openQuestionCount:
      workloads.find(({ scholarId }) => scholarId === row.id)?.questionCount ??
      0,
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

/** Matches the users of `role` who can sign in. An invited user may never do so. */
export function isAvailableStaff(role: 'editor' | 'scholar'): SQL {
  return sql`(${eq(users.role, role)} and ${users.isActive}
    and ${users.id} not in (select ${staffInvitations.userId} from ${staffInvitations}))`;
}
