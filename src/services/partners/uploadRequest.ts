import { t } from '../../i18n';
import type { OutboxItem } from '../../store/outboxStore';
import type { SendOptions } from '../../sync/outbox/outboxTypes';
import { ApiError } from '../api/ApiError';
import type { Schemas } from '../../domain/api/schemas';
import type { CoreServices } from '../createCoreServices';
import { findCopySize, type LocalAttachment } from './attachmentFiles';

/** An upload has no total timeout: it fails once no byte has left for this long. */
export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

export type PartnerRequest = Schemas['PartnerRequest'];

/** The outbox's payload. It names its partner, who may be hidden by the time it is shown. */
export type RequestDraft = Pick<
  PartnerRequest,
  'partner' | 'contactName' | 'contact' | 'message' | 'translationDirection'
> & {
  attachment: LocalAttachment | null;
  /** Set on a request that the server lost in a restore. */
  firstSentAt?: string;
};

type RequestItem = Pick<OutboxItem<RequestDraft>, 'id' | 'payload'>;

export async function createFormData(
  { adapters: { fileSystem } }: CoreServices,
  { id, payload }: RequestItem,
): Promise<FormData> {
  const { partner, attachment, ...textFields } = payload;
  const fields = {
    ...textFields,
    id,
    partnerId: partner.id,
    fileName: attachment?.fileName,
  };
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value) formData.append(name, value);
  }
  if (!attachment) return formData;

  // React Native reports a missing file as a network error, which would be retried forever.
  if ((await findCopySize(fileSystem, attachment.path)) === undefined) {
    const message = t('partners.attachment.missing');
    const body = { code: 'file_missing', message, fields: { file: message } };
    throw new ApiError(400, body);
  }
  fileSystem.appendToFormData(formData, 'file', attachment.path);
  return formData;
}

export async function uploadRequest(
  core: CoreServices,
  item: OutboxItem<RequestDraft>,
  options: SendOptions,
): Promise<PartnerRequest> {
  const body = await createFormData(core, item);
  if (!item.payload.attachment) {
    return core.api.post('/partner-requests', { ...options, body });
  }

  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  if (options.signal.aborted) abortUpload();
  options.signal.addEventListener('abort', abortUpload);
  let idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
  try {
    return await core.api.post('/partner-requests', {
      body,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress(event) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
        options.onUploadProgress(event);
      },
    });
  } finally {
    clearTimeout(idleTimer);
  }
}
