import {
  createErrorResponse,
  FakeResponse,
} from '../../../dev/memory/createFakeServer';
import { createDeferred } from '../../../dev/testing/createDeferred';
import {
  flushPromises,
  getRestartOptions,
  launchServices,
} from '../../../dev/testing/launchServices';
import {
  MEMBER,
  OTHER_MEMBER,
  signInMember,
} from '../../../dev/testing/members';
import { OfflineError } from '../api/ApiError';
import { createStoredQuery } from '../queries/createStoredQuery';

const AUTHORIZATION = 'Bearer token-member-1';

async function launchSignedIn(handlers = {}) {
  const app = await launchServices({
    handlers: {
      'GET /account': MEMBER,
      'DELETE /account': new FakeResponse(204),
      'POST /auth/signout': new FakeResponse(204),
      'PUT /devices/session': new FakeResponse(204),
      ...handlers,
    },
  });
  await signInMember(app);
  await flushPromises();
  return app;
}

async function runRefreshTasks({ device }) {
  await device.runBackgroundFetch();
  await flushPromises();
}

function listAuthorizations({ server }, route) {
  return server.requests
    .filter((request) => request.route === route)
    .map(({ headers }) => headers.Authorization);
}

async function readStorage({ adapters: { storage } }) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map(storage.getItem))).join();
}

function addMemberData({ services }, removeData = jest.fn(async () => {})) {
  services.session.addMemberData({ hasUnsentData: () => false, removeData });
  return removeData;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('token', () => {
  it('is sent after a restart', async () => {
    const app = await launchServices(getRestartOptions(await launchSignedIn()));

    await app.services.api.get('/account');

    expect(listAuthorizations(app, 'GET /account')).toEqual([AUTHORIZATION]);
  });

  it('is kept out of plain storage', async () => {
    expect(await readStorage(await launchSignedIn())).not.toContain('token-');
  });

  it('is the only keychain entry that a reinstall clears', async () => {
    const { secureStorage } = (await launchSignedIn()).adapters;
    await secureStorage.setItem('willKey', 'secret');

    await runRefreshTasks(
      await launchServices({ adapters: { secureStorage } }),
    );

    expect(await secureStorage.getItem('sessionToken')).toBeNull();
    expect(await secureStorage.getItem('willKey')).toBe('secret');
  });

  it('is read again after the keychain was locked', async () => {
    const app = await launchServices(getRestartOptions(await launchSignedIn()));
    jest
      .spyOn(app.adapters.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keychain is locked'));

    await app.services.api.get('/account');
    await app.services.api.get('/account');

    expect(listAuthorizations(app, 'GET /account')).toEqual([
      undefined,
      AUTHORIZATION,
    ]);
  });

  it('is required for a member’s write', async () => {
    const app = await launchServices(getRestartOptions(await launchSignedIn()));
    jest
      .spyOn(app.adapters.secureStorage, 'getItem')
      .mockRejectedValue(new Error('keychain is locked'));

    const request = app.services.api.put('/devices/session');

    await expect(request).rejects.toThrow(OfflineError);
  });
});

describe('responses', () => {
  it.each([
    ['expired', createErrorResponse(401, 'unauthenticated')],
    ['signedIn', createErrorResponse(401, 'unknown_device')],
    ['signedIn', new FakeResponse(401, '<html>')],
  ])('leave the session %s after %j', async (status, response) => {
    const app = await launchSignedIn({ 'GET /account': response });

    await runRefreshTasks(app);

    expect(app.services.session.getStatus()).toBe(status);
  });

  it('are dropped when they are addressed to the previous member', async () => {
    const response = createDeferred();
    const app = await launchSignedIn({
      'GET /account': () => response.promise,
    });
    const request = app.services.api.get('/account');
    await flushPromises();

    await app.services.session.signOut();
    await signInMember(app, OTHER_MEMBER);
    response.resolve(MEMBER);

    await expect(request).rejects.toThrow(OfflineError);
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const app = await launchSignedIn();

    await app.services.session.signOut();
    await flushPromises();

    expect(listAuthorizations(app, 'POST /auth/signout')).toEqual([
      AUTHORIZATION,
    ]);
  });

  it('leaves nothing of the member on the device', async () => {
    const app = await launchSignedIn();
    const { memberRecords, queryClient, session } = app.services;
    memberRecords.writeRecord('preference', 'alms', { isEnabled: false });
    const query = createStoredQuery({
      key: ['private', MEMBER.id],
      request: async () => ({ body: ['private'], version: null }),
      select: (body) => body,
    });
    await queryClient.fetchQuery(query);
    await flushPromises();

    await session.signOut();
    await flushPromises();

    expect(await readStorage(app)).not.toContain(MEMBER.id);
    expect(queryClient.getQueryData(query.queryKey)).toBeUndefined();
    expect(await app.adapters.secureStorage.getItem('sessionToken')).toBeNull();
  });

  it('unlinks the device at the next connection when it was offline', async () => {
    const previous = await launchSignedIn();
    previous.device.setState({ isOnline: false });
    await previous.services.session.signOut();
    const app = await launchServices(getRestartOptions(previous));

    app.device.setState({ isOnline: true });
    await runRefreshTasks(app);
    await runRefreshTasks(app);

    expect(listAuthorizations(app, 'PUT /devices/session')).toEqual([
      undefined,
    ]);
  });

  it('removes the data again at the next launch after a failure', async () => {
    const previous = await launchSignedIn();
    addMemberData(previous, () => Promise.reject(new Error('write failed')));
    await previous.services.session.signOut();
    const app = await launchServices(getRestartOptions(previous));
    const removeData = addMemberData(app);

    await runRefreshTasks(app);

    expect(removeData.mock.calls).toEqual([[MEMBER.id, 'signOut']]);
  });
});

it('links the device to the session once', async () => {
  const app = await launchSignedIn();

  await runRefreshTasks(app);

  expect(listAuthorizations(app, 'PUT /devices/session')).toEqual([
    AUTHORIZATION,
  ]);
});

it('tells each feature that the account was deleted', async () => {
  const app = await launchSignedIn();
  const removeData = addMemberData(app);

  await app.services.session.deleteAccount('secret');

  expect(removeData.mock.calls).toEqual([[MEMBER.id, 'accountDeletion']]);
});

it('shows no private push message after a sign-out', async () => {
  const app = await launchSignedIn();
  const message = { id: 'a', category: 'questions' };
  app.device.setState({ notificationPermission: 'granted' });
  await app.pushGateway.emitNewsPush({ ...message, title: 'Avant' });

  await app.services.session.signOut();
  await app.pushGateway.emitNewsPush({ ...message, title: 'Après' });

  expect(app.device.getState().shownNotifications).toMatchObject([
    { title: 'Avant' },
  ]);
});
