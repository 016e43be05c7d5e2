import { and, desc, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Callers } from '../../http/caller.js';
import { partners, type PartnerRow } from '../partners/tables.js';
import { partnerRequests, type PartnerRequestRow } from './tables.js';

const MAX_LISTED_REQUESTS = 100;

export type RequestWithPartner = PartnerRequestRow & {
  partner: Pick<PartnerRow, 'id' | 'name' | 'kind' | 'email'>;
};

function matchVisitorRequests(deviceId: string): SQL | undefined {
  return and(
    eq(partnerRequests.deviceId, deviceId),
    isNull(partnerRequests.userId),
  );
}

/** A member also owns the device's visitor requests until `adoptVisitorRequests` has run. */
export function matchSender({
  deviceId,
  user,
}: Callers['device']): SQL | undefined {
  return or(
    matchVisitorRequests(deviceId),
    user ? eq(partnerRequests.userId, user.id) : undefined,
  );
}

/** Gives a member the requests that were sent from the device as a visitor. */
export async function adoptVisitorRequests(
  db: Database,
  deviceId: string,
  userId: string,
): Promise<void> {
  await db
    .update(partnerRequests)
    .set({ userId })
    .where(matchVisitorRequests(deviceId));
}

export async function attachPartners(
  db: Database,
  rows: PartnerRequestRow[],
): Promise<RequestWithPartner[]> {
  const partnerIds = [...new Set(rows.map(({ partnerId }) => partnerId))];
  const partnerRows = await db
    .select({
      id: partners.id,
      name: partners.name,
      kind: partners.kind,
      email: partners.email,
    })
    .from(partners)
    .where(inArray(partners.id, partnerIds));
  return rows.flatMap((row) => {
    const partner = partnerRows.find(({ id }) => id === row.partnerId);
    return partner ? [{ ...row, partner }] : [];
  });
}

/** Newest first. */
export async function listRequests(
  db: Database,
  condition: SQL | undefined,
): Promise<RequestWithPartner[]> {
  const rows = await db
    .select()
    .from(partnerRequests)
    .where(condition)
    .orderBy(desc(partnerRequests.createdAt))
    .limit(MAX_LISTED_REQUESTS);
  return attachPartners(db, rows);
}
