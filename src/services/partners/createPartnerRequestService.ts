import { isKnownValue, toKnownValue } from '../../domain/api/knownValues';
import { VISITOR_ID } from '../../domain/records/memberRecord';
import type { OutboxItem } from '../../store/outboxStore';
import type { Outbox } from '../../sync/outbox/createOutbox';
import { OfflineError } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import type { DeviceService } from '../createDeviceService';
import { createStoredQuery } from '../queries/createStoredQuery';
import type { SessionService } from '../session/createSessionService';
import { removeUserQueries } from '../session/removeUserQueries';
import { removeUnusedCopies } from './attachmentFiles';
import { uploadRequest, type RequestDraft } from './uploadRequest';

interface Dependencies {
  core: CoreServices;
  device: DeviceService;
  session: SessionService;
  outbox: Outbox;
}

export function createPartnerRequestService({
  core,
  device,
  session,
  outbox,
}: Dependencies) {
  const { api, adapters, content, lifecycle, queryClient, reportError } = core;

  /** The requests that the server holds for `ownerId`, a user id or `VISITOR_ID`. */
  function createSentQuery(ownerId: string) {
    return createStoredQuery({
      key: ['partnerRequests', ownerId],
      async request() {
        await device.register();
        const response = await api.getVersioned('/partner-requests');
        // Without a bearer token the server lists the visitor's requests.
        if (
          session.getOwnerId() !== ownerId ||
          session.getStatus() === 'expired'
        ) {
          throw new OfflineError('The listed requests belong to another owner');
        }
        return response;
      },
      select: ({ items }) => items,
      normalize: (requests) =>
        requests
          .filter(({ partner }) => isKnownValue('PartnerKind', partner.kind))
          .map((request) => ({
            ...request,
            status: toKnownValue(
              'PartnerRequestStatus',
              request.status,
              'sent',
            ),
          })),
    });
  }

  const queue = outbox.createQueue<RequestDraft>({
    kind: 'partnerRequest',
    async send(item, options) {
      const query = createSentQuery(item.ownerId);
      const { queryKey } = query;
      const signal = session.getSignal();
      await device.register();
      const request = await uploadRequest(core, item, options);
      await content
        .update(
          query,
          (requests = []) => [
            request,
            ...requests.filter(({ id }) => id !== request.id),
          ],
          signal,
        )
        .catch(reportError);
      if (!signal.aborted) void queryClient.invalidateQueries({ queryKey });
    },
    async cleanUp({ payload: { attachment } }) {
      if (attachment) await adapters.fileSystem.remove(attachment.path);
    },
  });

  /** Reads every owner's items: those of an expired session wait hidden, with their files. */
  function isAttachmentUsed(path: string): boolean {
    return outbox.store
      .getState()
      .items.filter(
        (item): item is OutboxItem<RequestDraft> => item.kind === queue.kind,
      )
      .some(({ payload }) => payload.attachment?.path === path);
  }

  /** Not while a request form is open: its attachment is not yet in the outbox. */
  function removeUnusedAttachments(): Promise<void> {
    // `flush` rejects if the outbox failed to load, in which case the used copies are unknown.
    return outbox.store
      .flush()
      .then(() => removeUnusedCopies(adapters.fileSystem, isAttachmentUsed))
      .catch(reportError);
  }

  content.addQueries(() =>
    session.getStatus() === 'expired'
      ? []
      : [createSentQuery(session.getOwnerId())],
  );
  lifecycle.addRefreshTask(async (trigger) => {
    if (trigger === 'launch') await removeUnusedAttachments();
  });
  session.onChange(() => {
    // At sign-in, the server moves the visitor's requests to the account.
    if (session.getOwnerId() === VISITOR_ID) return;
    removeUserQueries(core, VISITOR_ID).catch(reportError);
  });

  return { queue, createSentQuery, removeUnusedAttachments };
}
