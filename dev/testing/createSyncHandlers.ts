import uuid from 'react-native-uuid';
import type {
  RecordChange,
  RecordKind,
} from '../../src/domain/records/memberRecord';
import {
  FakeResponse,
  type FakeRequest,
  type FakeServer,
} from '../memory/createFakeServer';

/** The server's merge rules in memory. Give the same handlers to several devices to share accounts. New handlers are an emptied server. */
export function createSyncHandlers(pageSize = 500): FakeServer['handlers'] {
  const accounts = new Map<unknown, (RecordChange & { sequence: number })[]>();
  const epoch = uuid.v4();
  let lastSequence = 0;

  function createPushHandler(kind: RecordKind) {
    return ({ headers, body }: FakeRequest): FakeResponse => {
      for (const item of (body as { items: RecordChange[] }).items) {
        const records = accounts.get(headers.Authorization) ?? [];
        const current = records.find(
          (record) => record.kind === kind && record.key === item.key,
        );
        const changedAt = Math.min(item.changedAt, Date.now());
        const isStale = current && current.changedAt > changedAt;
        const winner = isStale ? current : { ...item, kind, changedAt };
        lastSequence += 1;
        accounts.set(headers.Authorization, [
          ...records.filter((record) => record !== current),
          { ...winner, sequence: lastSequence },
        ]);
      }
      return new FakeResponse(204);
    };
  }

  return {
    'PUT /bookmarks': createPushHandler('bookmark'),
    'PUT /progress': createPushHandler('progress'),
    'PUT /attempts': createPushHandler('attempt'),
    'PUT /notification-preferences': createPushHandler('preference'),
    'PUT /answer-reads': createPushHandler('answerRead'),
    'PUT /reading-plans': createPushHandler('readingPlan'),
    'PUT /page-reads': createPushHandler('pageRead'),
    'GET /sync': ({ headers, query }: FakeRequest) => {
      const page = (accounts.get(headers.Authorization) ?? [])
        .filter(({ sequence }) => sequence > Number(query.cursor))
        .slice(0, pageSize);
      return {
        items: page.map(({ sequence, ...change }) => change),
        cursor: page.at(-1)?.sequence ?? query.cursor,
        epoch,
        hasMore: page.length === pageSize,
      };
    },
  };
}
