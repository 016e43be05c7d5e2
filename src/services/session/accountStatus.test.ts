import {
  createErrorResponse,
  createNetworkError,
  FakeResponse,
} from '../../../dev/memory/createFakeServer';
import {
  flushPromises,
  launchServices,
} from '../../../dev/testing/launchServices';
import { MEMBER, signInMember } from '../../../dev/testing/members';
import { DAY_MS } from '../../domain/time/isoDate';
import { setBookmarked } from '../../store/memberRecords/accessors';
import { OfflineError } from '../api/ApiError';

const DELETED = { status: 'deleted', deletionToken: 'token' };
const REPEAT_ROUTE = 'POST /accounts/deletions';
const NEW_ACCOUNT = { ...MEMBER, id: 'member-3' };

beforeEach(() => jest.useFakeTimers());

/** A member with one bookmark, whose session the server refuses. */
async function launchWithStatus(status, handlers = {}) {
  const app = await launchServices({
    handlers: {
      'GET /account': createErrorResponse(401, 'unauthenticated'),
      'GET /accounts/member-1/status': status,
      [REPEAT_ROUTE]: new FakeResponse(204),
      ...handlers,
    },
  });
  await signInMember(app);
  setBookmarked(
    app.services.memberRecords,
    { targetType: 'verse', targetId: '1:1' },
    true,
  );
  return app;
}

async function refresh({ device }) {
  await device.runBackgroundFetch();
  await flushPromises();
}

function listRecords({ services }) {
  return Object.values(
    services.memberRecords.store.getState().collections,
  ).flatMap(Object.values);
}

it.each([
  [DELETED, 'visitor', 0],
  [{ status: 'existing' }, 'expired', 1],
  [{ status: 'missing' }, 'expired', 1],
])(
  'after %j is %s with %i record(s)',
  async (status, expectedStatus, expectedCount) => {
    const app = await launchWithStatus(status);

    await refresh(app);

    expect(app.services.session.getStatus()).toBe(expectedStatus);
    expect(listRecords(app)).toHaveLength(expectedCount);
  },
);

it('removes the notifications of a deleted account, and no other', async () => {
  const app = await launchWithStatus(DELETED);
  const newsNotification = { id: 'push-2', link: 'oulfa://news/a' };
  app.device.setState({
    shownNotifications: [
      { id: 'push-1', link: 'oulfa://questions/mine/a' },
      newsNotification,
    ],
  });

  await refresh(app);

  expect(app.device.getState().shownNotifications).toEqual([newsNotification]);
});

describe('a deletion whose response is lost', () => {
  const handlers = {
    'DELETE /account': () => Promise.reject(createNetworkError()),
  };

  it('erases the data when the server had deleted the account', async () => {
    const app = await launchWithStatus(DELETED, handlers);

    await app.services.session.deleteAccount('secret');

    expect(listRecords(app)).toEqual([]);
  });

  it('fails and keeps the data when the account exists', async () => {
    const app = await launchWithStatus({ status: 'existing' }, handlers);

    await expect(app.services.session.deleteAccount('secret')).rejects.toThrow(
      OfflineError,
    );

    expect(listRecords(app)).toHaveLength(1);
  });
});

it('repeats a deletion until no backup can hold the account', async () => {
  const app = await launchWithStatus(DELETED);
  await refresh(app);
  jest.setSystemTime(Date.now() + 31 * DAY_MS);

  await refresh(app);
  await refresh(app);

  expect(
    app.server.requests.filter(({ route }) => route === REPEAT_ROUTE),
  ).toMatchObject([{ body: { deletionToken: 'token' } }]);
});

describe('a new account with the same address', () => {
  it('receives the records of an account that a restore lost', async () => {
    const app = await launchWithStatus({ status: 'missing' });

    await signInMember(app, NEW_ACCOUNT);

    expect(listRecords(app)).toMatchObject([
      { ownerId: NEW_ACCOUNT.id, isSynced: false },
    ]);
  });

  it('receives nothing of a deleted account', async () => {
    const app = await launchWithStatus(DELETED);

    await signInMember(app, NEW_ACCOUNT);

    expect(listRecords(app)).toEqual([]);
  });
});
