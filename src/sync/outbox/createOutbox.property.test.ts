import fc from 'fast-check';
import {
  createErrorResponse,
  createNetworkError,
} from '../../../dev/memory/createFakeServer';
import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import { createDeferred } from '../../../dev/testing/createDeferred';
import { launchOutbox } from '../../../dev/testing/launchOutbox';
import { flushPromises } from '../../../dev/testing/launchServices';
import {
  MEMBER,
  OTHER_MEMBER,
  signInMember,
} from '../../../dev/testing/members';

const actionArbitrary = fc.constantFrom(
  'enqueue',
  'doubleTap',
  'toggleNetwork',
  'restart',
  'switchMember',
  'advanceClock',
);

const outcomeArbitrary = fc.constantFrom(
  'success',
  'lostResponse',
  'slowResponse',
  'serverError',
  'unauthenticated',
);

/** Plays `actions` while the server answers with `outcomes`, then lets both members send. */
async function runScenario(actions, outcomes) {
  const expectedSenders = {};
  const senders = {};
  const pendingOutcomes = [...outcomes];

  async function handler({ body, headers }) {
    const outcome = pendingOutcomes.shift() ?? 'success';
    if (outcome === 'serverError') return createErrorResponse(503);
    if (outcome === 'unauthenticated') return createErrorResponse(401, outcome);
    senders[body.id] = new Set(senders[body.id]).add(headers.Authorization);
    if (outcome === 'lostResponse') throw createNetworkError();
    if (outcome === 'slowResponse') {
      const response = createDeferred();
      setTimeout(response.resolve, 10_000);
      await response.promise;
    }
    return {};
  }

  const adapters = {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
  };
  let app = launchOutbox({ handler, adapters });
  let member = MEMBER;
  await signInMember(app, member);

  for (const [index, action] of actions.entries()) {
    const { isOnline } = app.device.getState();
    if (action === 'enqueue' || action === 'doubleTap') {
      const id = `item-${index}`;
      const ids = action === 'doubleTap' ? [id, id] : [id];
      await Promise.all(ids.map(() => app.queue.enqueue(id, 'Texte')));
      expectedSenders[id] = new Set([`Bearer token-${member.id}`]);
    } else if (action === 'toggleNetwork') {
      app.device.setState({ isOnline: !isOnline });
    } else if (action === 'restart') {
      // Without its timers, the previous process never resumes.
      jest.clearAllTimers();
      app = launchOutbox({ handler, adapters, isOnline });
    } else if (action === 'switchMember') {
      member = member === MEMBER ? OTHER_MEMBER : MEMBER;
      await signInMember(app, member);
    } else {
      await jest.advanceTimersByTimeAsync(15_000);
    }
    await flushPromises();
  }

  pendingOutcomes.length = 0;
  app.device.setState({ isOnline: true });
  for (const user of [MEMBER, OTHER_MEMBER]) {
    await signInMember(app, user);
    await jest.advanceTimersByTimeAsync(15_000);
  }
  app.stop();
  const { items } = app.services.outbox.store.getState();
  return { senders, expectedSenders, items };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers every item under its own id, and only as its author', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 20, size: 'max' }),
      fc.array(outcomeArbitrary),
      async (actions, outcomes) => {
        const result = await runScenario(actions, outcomes);

        expect(result.senders).toEqual(result.expectedSenders);
        expect(result.items).toEqual([]);
      },
    ),
    { seed: 20270110, numRuns: 100 },
  ));
