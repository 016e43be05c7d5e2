import {
  createDraftStore,
  getDrafts,
  setDrafts,
  type DraftStore,
} from '../../store/draftStore';
import type { CoreServices } from '../createCoreServices';
import type { SessionService } from './createSessionService';

/** The store of drafts, whose entries leave the device with their member. */
export function createMemberDrafts(
  { storeContext }: CoreServices,
  session: SessionService,
): DraftStore {
  const store = createDraftStore(storeContext);
  session.addMemberData({
    hasUnsentData: (userId) => userId in store.getState().byOwnerId,
    removeData(userId) {
      setDrafts(store, userId, {});
      return store.flush();
    },
    copyData(fromUserId, toUserId) {
      setDrafts(store, toUserId, getDrafts(store, fromUserId));
      return store.flush();
    },
  });
  return store;
}
