import { mkdir } from 'node:fs/promises';
import { eq, lt, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { DAY_MS } from '../../durations.js';
import { addJob, type Job } from '../../jobs/job.js';
import {
  deleteStaleEntries,
  getGracePeriodCutoff,
} from '../media/staleFiles.js';
import { deleteAttachment, getAttachmentDirectory } from './attachments.js';
import {
  partnerRequests,
  withdrawnPartnerRequests,
  type Attachment,
} from './tables.js';

const RETENTION_MS = 90 * DAY_MS;

const attachmentColumn = { attachment: partnerRequests.attachment };

function getStorageKeys(rows: { attachment: Attachment | null }[]): string[] {
  return rows.flatMap(({ attachment }) => attachment?.storageKey ?? []);
}

export const deleteAttachmentsJob: Job<{ storageKeys: string[] }> = {
  name: 'deleteAttachments',
  async run({ config }, { storageKeys }) {
    for (const key of storageKeys) await deleteAttachment(config, key);
  },
};

/** The files go after the commit, so a rollback loses none. */
export async function deleteRequests(
  transaction: Database,
  condition: SQL,
): Promise<void> {
  const storageKeys = getStorageKeys(
    await transaction
      .delete(partnerRequests)
      .where(condition)
      .returning(attachmentColumn),
  );
  if (storageKeys.length === 0) return;
  await addJob(transaction, deleteAttachmentsJob, { storageKeys });
}

export function deleteMemberRequests(
  transaction: Database,
  userId: string,
): Promise<void> {
  return deleteRequests(transaction, eq(partnerRequests.userId, userId));
}

export const deleteClosedRequestsJob: Job = {
  name: 'deleteClosedPartnerRequests',
  schedule: '10 3 * * *',
  run: ({ db }) =>
    db.transaction(async (transaction) => {
      const cutoff = new Date(Date.now() - RETENTION_MS);
      await deleteRequests(transaction, lt(partnerRequests.closedAt, cutoff));
      await transaction
        .delete(withdrawnPartnerRequests)
        .where(lt(withdrawnPartnerRequests.withdrawnAt, cutoff));
    }),
};

/** Deletes the files that a crash left without a row. */
export const deleteOrphanAttachmentsJob: Job = {
  name: 'deleteOrphanAttachments',
  schedule: '50 3 * * *',
  async run({ db, config }) {
    const directory = getAttachmentDirectory(config);
    await mkdir(directory, { recursive: true });
    const rows = await db.select(attachmentColumn).from(partnerRequests);
    const storageKeys = new Set(getStorageKeys(rows));
    await deleteStaleEntries(directory, getGracePeriodCutoff(), storageKeys);
  },
};
