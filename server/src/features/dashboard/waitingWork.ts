import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database.js';
import { users } from '../auth/tables.js';
import {
  isUndeliveredRequest,
  isUnseenRequest,
} from '../partnerRequests/conditions.js';
import { partnerRequests } from '../partnerRequests/tables.js';
import { partners } from '../partners/tables.js';
import { OPEN_STATUSES } from '../questions/changeQuestion.js';
import { questions } from '../questions/tables.js';
import { isAvailableStaff } from '../staff/queries.js';
import type { WaitingWork } from './schemas.js';

const isPending = eq(questions.status, 'pending');
const isAssigned = eq(questions.status, 'assigned');
const isOverdue = sql`(${isAssigned} and ${questions.assignedAt} < now() - interval '7 days')`;
const isBlocked = sql`(${isAssigned} and ${isAvailableStaff('scholar')} is not true)`;

function countWhere(condition: SQL): SQL<number> {
  return sql<number>`(count(*) filter (where ${condition}))::int`;
}

export async function getWaitingWork(db: Database): Promise<WaitingWork> {
  const [questionRows, requestRows] = await Promise.all([
    db
      .select({
        pendingCount: countWhere(isPending),
        oldestPendingAt:
          sql`min(${questions.createdAt}) filter (where ${isPending})`.mapWith(
            questions.createdAt,
          ),
        assignedCount: countWhere(isAssigned),
        overdueCount: countWhere(isOverdue),
        blockedCount: countWhere(isBlocked),
        waitingCount: countWhere(
          sql`${isPending} or ${isOverdue} or ${isBlocked}`,
        ),
      })
      .from(questions)
      .leftJoin(users, eq(users.id, questions.scholarId))
      .where(inArray(questions.status, OPEN_STATUSES)),
    db
      .select({
        unseenCount: countWhere(isUnseenRequest),
        unseenFuneralCount: countWhere(
          sql`${isUnseenRequest} and ${eq(partners.kind, 'funeral')}`,
        ),
        undeliveredCount: countWhere(isUndeliveredRequest),
        waitingCount: countWhere(
          sql`${isUnseenRequest} or ${isUndeliveredRequest}`,
        ),
      })
      .from(partnerRequests)
      .innerJoin(partners, eq(partners.id, partnerRequests.partnerId)),
  ]);
  return {
    questions: getOnlyRow(questionRows),
    requests: getOnlyRow(requestRows),
  };
}

/** The time at which the newest question, request or mail failure that still waits has arrived. */
export async function getLatestArrival(db: Database): Promise<Date | null> {
  const { rows } = await db.execute<{ time: string | null }>(sql`
    select greatest(
      (select max(${questions.createdAt}) from ${questions} where ${isPending}),
      (select max(${partnerRequests.createdAt}) from ${partnerRequests} where ${isUnseenRequest}),
      (select max(${partnerRequests.mailFailedAt}) from ${partnerRequests} where ${isUndeliveredRequest})
    ) as time`);
  const { time } = getOnlyRow(rows);
  return time === null ? null : new Date(time);
}
