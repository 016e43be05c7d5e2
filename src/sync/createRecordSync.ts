import { AppState } from 'react-native';
import type { MemberRecord, RecordKind } from '../domain/records/memberRecord';
import { hasStatus } from '../services/api/ApiError';
import type { RequestBody } from '../services/api/apiTypes';
import type { CoreServices } from '../services/createCoreServices';
import type { SessionService } from '../services/session/createSessionService';
import type { MemberRecords } from '../store/memberRecords/createMemberRecords';
import { createRetryingTask, type RetryingTask } from './createRetryingTask';

const BATCH_SIZE = 500;

/** Progress is written every 5 seconds during playback, so it waits longer than the rest. */
const ENDPOINTS = {
  bookmark: { path: '/bookmarks', delayMs: 1_000 },
  attempt: { path: '/attempts', delayMs: 1_000 },
  preference: { path: '/notification-preferences', delayMs: 1_000 },
  progress: { path: '/progress', delayMs: 30_000 },
  answerRead: { path: '/answer-reads', delayMs: 1_000 },
  readingPlan: { path: '/reading-plans', delayMs: 1_000 },
  pageRead: { path: '/page-reads', delayMs: 1_000 },
} as const satisfies Record<RecordKind, object>;

/** The server lists only these, so an installed app never receives a kind that was added later. */
const KINDS = Object.keys(ENDPOINTS).join();

type RecordPath = (typeof ENDPOINTS)[RecordKind]['path'];

/** Sends the member's unsynced records, then fetches those written since the stored cursor. */
export function createRecordSync(
  core: CoreServices,
  session: SessionService,
  records: MemberRecords,
): RetryingTask {
  const { api, lifecycle, storeContext, reportError } = core;

  async function pushBatch(
    path: RecordPath,
    batch: MemberRecord[],
    signal: AbortSignal,
  ): Promise<void> {
    const items = batch.map(({ key, value, changedAt }) => ({
      key,
      value,
      changedAt,
    }));
    const body = { items } as RequestBody<'put', RecordPath>;
    try {
      await api.put(path, { body, signal });
      records.markSynced(batch);
    } catch (error) {
      // A refused batch stays unsynced, and must not stop the other records.
      if (!hasStatus(error, 400) && !hasStatus(error, 409)) throw error;
      reportError(error);
    }
  }

  async function pushChanges(
    userId: string,
    signal: AbortSignal,
  ): Promise<void> {
    const unsynced = records.listUnsynced(userId);
    for (const [kind, { path }] of Object.entries(ENDPOINTS)) {
      const changes = unsynced.filter((record) => record.kind === kind);
      for (let start = 0; start < changes.length; start += BATCH_SIZE) {
        await pushBatch(path, changes.slice(start, start + BATCH_SIZE), signal);
      }
    }
  }

  /** Returns false when the cursor belongs to another epoch or to other kinds, and the sync has to start again. */
  async function pullChanges(
    userId: string,
    signal: AbortSignal,
  ): Promise<boolean> {
    let hasMore = true;
    while (hasMore) {
      const query = { cursor: records.getCursor(userId), kinds: KINDS };
      const page = await api.get('/sync', { query, signal });
      const scope = `${page.epoch}/${KINDS}`;
      if (scope !== records.getScope(userId)) {
        await records.restartSync(userId, scope);
        return false;
      }
      await records.applyRemoteChanges(userId, page.items, page.cursor);
      hasMore = page.hasMore;
    }
    return true;
  }

  const task: RetryingTask = createRetryingTask(core, async () => {
    if (session.getStatus() !== 'signedIn') return;
    const userId = session.getOwnerId();
    const signal = session.getSignal();
    await pushChanges(userId, signal);
    const isComplete = await pullChanges(userId, signal);
    if (!isComplete) void task.run();
  });

  async function followSession(): Promise<void> {
    await Promise.all([records.loaded, session.store.loaded]);
    records.setOwner(session.getOwnerId());
    session.onChange(() => {
      records.setOwner(session.getOwnerId());
      void task.run();
    });
  }

  storeContext.trackLoading(followSession());
  records.onWrite((kind) => {
    if (session.getStatus() === 'signedIn') {
      task.schedule(ENDPOINTS[kind].delayMs);
    }
  });
  // The system may suspend the app before a scheduled sync is due.
  lifecycle.addForegroundService(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background' && session.hasUnsentData()) void task.run();
    });
    return () => subscription.remove();
  });
  session.addMemberData({
    hasUnsentData: (userId) => records.listUnsynced(userId).length > 0,
    removeData: records.removeOwner,
    copyData: records.copyRecords,
  });

  return task;
}
