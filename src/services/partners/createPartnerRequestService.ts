import { isKnownValue, toKnownValue } from '../../domain/api/knownValues';
import { VISITOR_ID } from '../../domain/records/memberRecord';
import { t } from '../../i18n';
import type { DraftStore } from '../../store/draftStore';
import type { Outbox } from '../../sync/outbox/createOutbox';
import { OfflineError } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import type { DeviceService } from '../createDeviceService';
import { createStoredQuery, OFFLINE_KEY } from '../queries/createStoredQuery';
import type { SessionService } from '../session/createSessionService';
import { removeUserQueries } from '../session/removeUserQueries';
import { showAlert } from '../showAlert';
import { removeUnusedCopies } from './attachmentFiles';
import { resendLostRequests } from './resendLostRequests';
import {
  uploadRequest,
  type PartnerRequest,
  type RequestDraft,
} from './uploadRequest';

const REQUESTS_LINK = 'oulfa://partner-requests';

interface Dependencies {
  core: CoreServices;
  device: DeviceService;
  session: SessionService;
  outbox: Outbox;
  draftStore: DraftStore;
}

export function createPartnerRequestService({
  core,
  device,
  session,
  outbox,
  draftStore,
}: Dependencies) {
  const { api, adapters, content, lifecycle, queryClient, reportError } = core;

  /** The requests that the server holds for `ownerId`, a user id or `VISITOR_ID`. */
  function createSentQuery(ownerId: string) {
    const key = ['partnerRequests', ownerId];
    return createStoredQuery({
      key,
      async request() {
        const held =
          queryClient.getQueryData<PartnerRequest[]>([OFFLINE_KEY, ...key]) ??
          [];
        await device.register();
        const response = await api.getVersioned('/partner-requests');
        // Without a bearer token the server lists the visitor's requests.
        if (
          session.getOwnerId() !== ownerId ||
          session.getStatus() === 'expired'
        ) {
          throw new OfflineError('The listed requests belong to another owner');
        }
        const { items } = response.body;
        const resent = await resendLostRequests(core, held, items);
        return { ...response, body: { items: [...resent, ...items] } };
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
    async withdraw({ id, ownerId }) {
      const signal = session.getSignal();
      await device.register();
      const { wasMailed } = await api.delete('/partner-requests/{id}', {
        path: { id },
      });
      await content.update(
        createSentQuery(ownerId),
        (requests) => requests?.filter((request) => request.id !== id),
        signal,
      );
      if (!wasMailed) return;
      await showAlert(core, {
        id: `outbox-${id}`,
        title: t('partners.request.alerts.alreadyMailed.title'),
        body: t('partners.request.alerts.alreadyMailed.body'),
        link: REQUESTS_LINK,
      });
    },
    describeRejection: () => ({
      title: t('partners.request.alerts.rejected'),
      link: REQUESTS_LINK,
    }),
    async cleanUp({ payload: { attachment } }) {
      if (attachment) await adapters.fileSystem.remove(attachment.path);
    },
  });

  /** Reads every owner's items and drafts: those of an expired session wait hidden, with their files. */
  function isAttachmentUsed(path: string): boolean {
    const payloads = outbox.store
      .getState()
      .items.map(({ payload }) => payload);
    const drafts = Object.values(draftStore.getState().byOwnerId).flatMap(
      (owned) => Object.values(owned ?? {}),
    );
    return [...payloads, ...drafts].some(
      (values) =>
        (values as Partial<RequestDraft> | undefined)?.attachment?.path ===
        path,
    );
  }

  function removeUnusedAttachments(): Promise<void> {
    // `flush` rejects if a store failed to load, in which case the used copies are unknown.
    return Promise.all([outbox.store.flush(), draftStore.flush()])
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

  session.addMemberData({
    hasUnsentData: () => false,
    async removeData() {
      await adapters.notifications.cancelDisplayed(REQUESTS_LINK);
      await removeUnusedAttachments();
    },
    async copyData(fromUserId, toUserId) {
      const requests = await content.restore(createSentQuery(fromUserId));
      await content.update(createSentQuery(toUserId), () => requests);
    },
  });

  return { queue, createSentQuery, removeUnusedAttachments };
}
