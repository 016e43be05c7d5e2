import { EMPTY_RECORD } from '../../domain/will/willRecord';
import {
  getWillRecord,
  setMemberValue,
  type WillAutosaveStore,
  type WillStore,
} from '../../store/willStores';
import type { PdfSharing } from '../createPdfSharing';
import type { SessionService } from '../session/createSessionService';
import type { Keyring } from './createKeyring';

interface WillStorage {
  store: WillStore;
  autosaveStore: WillAutosaveStore;
  keyring: Keyring;
  pdfSharing: PdfSharing;
}

/** Declares what becomes of a member's will when the session ends, or a new account replaces a lost one. */
export function setUpWillMemberData(
  session: SessionService,
  { store, autosaveStore, keyring, pdfSharing }: WillStorage,
): void {
  function hasUnsentData(userId: string): boolean {
    const { isUnsent, conflict, local } = getWillRecord(store, userId);
    const hasAutosave = userId in autosaveStore.getState().byUserId;
    return isUnsent || (!!conflict && !!local.envelope) || hasAutosave;
  }

  session.addMemberData({
    hasUnsentData,
    async removeData(userId, reason) {
      keyring.unloadCodes(userId);
      await pdfSharing.removeFiles();
      if (reason === 'accountDeletion') {
        await setMemberValue(store, userId, undefined);
        await setMemberValue(autosaveStore, userId, undefined);
        return keyring.removeCodes(userId);
      }
      // Text that the server may lack stays, encrypted, until its member returns.
      if (reason === 'expiredSignOut' || hasUnsentData(userId)) return;
      const { isCodePending } = getWillRecord(store, userId);
      await setMemberValue(
        store,
        userId,
        isCodePending ? { ...EMPTY_RECORD, isCodePending } : undefined,
      );
    },
    async copyData(fromUserId, toUserId) {
      for (const code of await keyring.loadCodes(fromUserId))
        await keyring.addCode(toUserId, code);
      const { local, isCodePending, receivedChangeId } = getWillRecord(
        store,
        fromUserId,
      );
      if (local.envelope) {
        await setMemberValue(store, toUserId, {
          ...EMPTY_RECORD,
          local,
          isCodePending,
          receivedChangeId,
          isUnsent: true,
        });
      }
      await setMemberValue(
        autosaveStore,
        toUserId,
        autosaveStore.getState().byUserId[fromUserId],
      );
    },
  });
}
