import { BACKUP_RETENTION_DAYS } from '../../domain/api/rules.generated';
import { DAY_MS } from '../../domain/time/isoDate';
import { isRefusal } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import { createFormData, type PartnerRequest } from './uploadRequest';

/** An older request is in every backup, so the server has deleted it on purpose. */
function canBeLost({ status, createdAt }: PartnerRequest): boolean {
  return (
    status !== 'closed' &&
    Date.now() - Date.parse(createdAt) < BACKUP_RETENTION_DAYS * DAY_MS
  );
}

/**
 * Sends again the requests of `held` that a restore removed from `listed`, and returns them.
 * Their attachments are lost: the device deletes its copy once a request is sent.
 */
export async function resendLostRequests(
  core: CoreServices,
  held: PartnerRequest[],
  listed: PartnerRequest[],
): Promise<PartnerRequest[]> {
  const resent: PartnerRequest[] = [];
  for (const request of held.filter(canBeLost)) {
    const {
      id,
      partner,
      contactName,
      contact,
      message,
      translationDirection,
      createdAt,
    } = request;
    if (listed.some((other) => other.id === id)) continue;
    const payload = {
      partner,
      contactName,
      contact,
      message,
      translationDirection,
      attachment: null,
      firstSentAt: createdAt,
    };
    try {
      const body = await createFormData(core, { id, payload });
      resent.push(await core.api.post('/partner-requests', { body }));
    } catch (error) {
      // The request was withdrawn, has another owner now, or its partner is gone.
      if (!isRefusal(error)) throw error;
    }
  }
  return resent;
}
