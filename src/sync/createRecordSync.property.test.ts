import fc from 'fast-check';
import { createNetworkError } from '../../dev/memory/createFakeServer';
import { createSyncHandlers } from '../../dev/testing/createSyncHandlers';
import {
  flushPromises,
  getRestartOptions,
  launchServices,
} from '../../dev/testing/launchServices';
import { signInMember } from '../../dev/testing/members';
import { setBookmarked } from '../store/memberRecords/accessors';

const DEVICE_COUNT = 3;

const stepArbitrary = fc.record({
  action: fc.constantFrom('add', 'remove', 'sync', 'lostResponse', 'restart'),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  targetId: fc.constantFrom('1:1', '1:2', '1:3', '1:4'),
});

function listBookmarks({ services }) {
  return Object.values(services.memberRecords.getCollection('bookmark'))
    .flatMap(({ value }) => value?.targetId ?? [])
    .sort();
}

async function syncWithLostResponse({ services, server }) {
  const handler = server.handlers['PUT /bookmarks'];
  server.handlers['PUT /bookmarks'] = (request) => {
    handler(request);
    throw createNetworkError();
  };
  await services.recordSync.run();
  server.handlers['PUT /bookmarks'] = handler;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ends with the latest change to each bookmark on every device', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
      async (steps) => {
        const handlers = createSyncHandlers(2);
        const apps = [];
        const expected = new Set();
        while (apps.length < DEVICE_COUNT) {
          apps.push(await launchServices({ handlers }));
          await signInMember(apps.at(-1));
        }

        for (const { action, deviceIndex, targetId } of steps) {
          await jest.advanceTimersByTimeAsync(10);
          const app = apps[deviceIndex];
          if (action === 'sync') await app.services.recordSync.run();
          else if (action === 'lostResponse') await syncWithLostResponse(app);
          else if (action === 'restart') {
            apps[deviceIndex] = await launchServices(getRestartOptions(app));
          } else {
            const target = { targetType: 'verse', targetId };
            setBookmarked(app.services.memberRecords, target, action === 'add');
            expected[action === 'add' ? 'add' : 'delete'](targetId);
          }
        }
        await flushPromises();
        for (const app of [...apps, ...apps]) {
          await app.services.recordSync.run();
        }

        expect(apps.map(listBookmarks)).toEqual(
          apps.map(() => [...expected].sort()),
        );
      },
    ),
    { seed: 20270110, numRuns: 40 },
  ));
