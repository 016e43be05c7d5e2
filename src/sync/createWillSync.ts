import {
  confirmChange,
  mergeServerVersion,
  type WillRecord,
} from '../domain/will/willRecord';
import { hasStatus } from '../services/api/ApiError';
import type { CoreServices } from '../services/createCoreServices';
import type { SessionService } from '../services/session/createSessionService';
import type { Keyring } from '../services/will/createKeyring';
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
    const { local, baseRevision } = getWillRecord(store, userId);
    const { changeId, envelope } = local;
    if (!changeId) return false;
    // Stored first: after a lost reply, the device must recognize its own change on the server.
    await updateWillRecord(store, userId, (record) => ({
      ...record,
      sentChangeIds: [...new Set([...record.sentChangeIds, changeId])],
    }));
    const change = { changeId, baseRevision };
    try {
      const { revision } = await (envelope
        ? api.put('/will', { body: { ...change, envelope }, signal })
        : api.delete('/will', { body: change, signal }));
      await updateWillRecord(store, userId, (record) =>
        confirmChange(record, { changeId, revision }),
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
      mergeServerVersion(record, server, codes),
    );
    const mergedRecord = getWillRecord(store, userId);
    const isRebased = mergedRecord.baseRevision !== initialRecord.baseRevision;
    if (isRebased && isSendable(mergedRecord)) void task.run();
  }

  const task = createRetryingTask(core, synchronize);
  session.onChange(() => void task.run());
  return task;
}
