import { reconcileWill } from '../domain/will/reconcileWill';
import { confirmChange, type WillRecord } from '../domain/will/willRecord';
import { MAX_PREVIOUS_CHANGE_COUNT } from '../domain/api/rules.generated';
import { hasStatus } from '../services/api/ApiError';
import type { CoreServices } from '../services/createCoreServices';
import type { SessionService } from '../services/session/createSessionService';
import type { Keyring } from '../services/will/createKeyring';
import { createWillCipher } from '../services/will/createWillCipher';
import {
  getWillRecord,
  updateWillRecord,
  type WillStore,
} from '../store/willStores';
import { createRetryingTask, type RetryingTask } from './createRetryingTask';

function isSendable({ isUnsent, conflict }: WillRecord): boolean {
  return isUnsent && !conflict;
}

export function createWillSync(
  core: CoreServices,
  session: SessionService,
  { store, keyring }: { store: WillStore; keyring: Keyring },
): RetryingTask {
  const { api } = core;

  /** Returns false when the server refuses the base revision. */
  async function sendChange(
    userId: string,
    signal: AbortSignal,
  ): Promise<boolean> {
    const { local, base } = getWillRecord(store, userId);
    const { changeId, envelope } = local;
    if (!changeId) return false;
    // Stored first: after a lost response, the device must recognize its own change on the server.
    await updateWillRecord(store, userId, (record) => ({
      ...record,
      sentChangeIds: [...new Set([...record.sentChangeIds, changeId])],
    }));
    const change = {
      changeId,
      baseRevision: base.revision,
      baseChangeId: base.changeId ?? undefined,
    };
    const previousChangeIds = base.changeId
      ? [...base.previousChangeIds, base.changeId].slice(
          -MAX_PREVIOUS_CHANGE_COUNT,
        )
      : [];
    try {
      const { revision } = await (envelope
        ? api.put('/will', { body: { ...change, envelope }, signal })
        : api.delete('/will', { body: change, signal }));
      await updateWillRecord(store, userId, (record) =>
        confirmChange(record, {
          changeId,
          envelope,
          revision,
          previousChangeIds,
        }),
      );
      return true;
    } catch (error) {
      if (hasStatus(error, 409)) return false;
      throw error;
    }
  }

  async function synchronize(): Promise<void> {
    if (session.getStatus() !== 'signedIn') return;
    const userId = session.getOwnerId();
    const signal = session.getSignal();
    const initialRecord = getWillRecord(store, userId);
    if (isSendable(initialRecord) && (await sendChange(userId, signal))) return;

    const codes = await keyring.loadCodes(userId);
    const server = await api.get('/will', { signal });
    await updateWillRecord(store, userId, (record) =>
      reconcileWill(
        record,
        server,
        createWillCipher(core.adapters.secureRandom, codes),
      ),
    );
    const mergedRecord = getWillRecord(store, userId);
    // Sending again a change whose base is the same would be refused again.
    const isRebased =
      mergedRecord.base.changeId !== initialRecord.base.changeId ||
      mergedRecord.base.revision !== initialRecord.base.revision ||
      !isSendable(initialRecord);
    if (isRebased && isSendable(mergedRecord)) void task.run();
  }

  const task = createRetryingTask(core, synchronize);
  session.onChange(() => void task.run());
  return task;
}
