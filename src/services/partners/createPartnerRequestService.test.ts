import {
  createErrorResponse,
  createNetworkError,
  FakeResponse,
} from '../../../dev/memory/createFakeServer';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  createPartnerHandlers,
  createPartnerRequest,
  createPickedFile,
  readFormFields,
} from '../../../dev/testing/factories/partners';
import {
  MEMBER,
  OTHER_MEMBER,
  signInMember,
} from '../../../dev/testing/members';
import { copyAttachment } from './attachmentFiles';
import { UPLOAD_IDLE_TIMEOUT_MS } from './uploadRequest';

const POST = 'POST /partner-requests';

beforeEach(() => jest.useFakeTimers());

async function launchRequestService(options = {}) {
  const test = createTestServices({
    handlers: createPartnerHandlers(),
    ...options,
  });
  await test.services.waitUntilLoaded();
  const { partnerRequests, queryClient, session } = test.services;
  const { fileSystem } = test.adapters;
  const getQuery = () => partnerRequests.createSentQuery(session.getOwnerId());
  return {
    ...test,
    queue: partnerRequests.queue,
    async enqueue(id = 'request-1') {
      const { partner, contactName, contact, message } = createPartnerRequest();
      await partnerRequests.queue.enqueue(id, {
        partner,
        contactName,
        contact,
        message,
        translationDirection: 'ar_fr',
        attachment: await copyAttachment(fileSystem, createPickedFile()),
      });
      await jest.advanceTimersByTimeAsync(1);
    },
    async listSentIds() {
      await queryClient.prefetchQuery(getQuery());
      const requests = queryClient.getQueryData(getQuery().queryKey) ?? [];
      return requests.map(({ id }) => id);
    },
    listPosts: () => test.server.requests.filter(({ route }) => route === POST),
    countCopies: async () => (await fileSystem.listFiles('attachments')).length,
  };
}

function stallUntilAborted({ transport }) {
  return new Promise((_, reject) =>
    transport.signal.addEventListener('abort', () =>
      reject(createNetworkError()),
    ),
  );
}

describe('attachment copies', () => {
  it.each([
    [{ sizeBytes: 10 * 1024 * 1024 + 1 }, 'tooLarge'],
    [{ mimeType: 'image/heic' }, 'unsupportedType'],
  ])('refuses %o without copying it', async (overrides, expected) => {
    const { adapters, countCopies } = await launchRequestService();
    const file = createPickedFile(overrides);

    expect(await copyAttachment(adapters.fileSystem, file)).toBe(expected);
    expect(await countCopies()).toBe(0);
  });

  it.each([
    [{ sizeBytes: 10 * 1024 * 1024 }, { sizeBytes: 10 * 1024 * 1024 }],
    [{ uri: 'abc', sizeBytes: null, mimeType: null }, { sizeBytes: 3 }],
    [{ name: null, mimeType: 'image/jpg' }, { fileName: 'Photo' }],
  ])('accepts %o', async (overrides, expected) => {
    const { adapters } = await launchRequestService();
    const file = createPickedFile(overrides);

    expect(await copyAttachment(adapters.fileSystem, file)).toMatchObject(
      expected,
    );
  });

  it('removes at launch the copies that no request uses', async () => {
    const test = await launchRequestService({
      deviceState: { isOnline: false },
    });
    await test.enqueue();
    await copyAttachment(test.adapters.fileSystem, createPickedFile());

    const stop = test.services.lifecycle.start();
    await jest.advanceTimersByTimeAsync(1);
    stop();

    const [{ payload }] = test.queue.listItems();
    expect([...test.adapters.fileSystem.files.keys()]).toEqual([
      payload.attachment.path,
    ]);
  });

  it('rejects a request whose copy is missing', async () => {
    const test = await launchRequestService({
      deviceState: { isOnline: false },
    });
    await test.enqueue();
    test.adapters.fileSystem.files.clear();

    test.device.setState({ isOnline: true });
    await test.queue.retry();

    expect(test.queue.listItems()).toMatchObject([
      { state: 'rejected', rejection: { code: 'file_missing' } },
    ]);
  });
});

describe('delivery', () => {
  it('uploads a request queued before a restart, then deletes its copy', async () => {
    const firstRun = await launchRequestService({
      deviceState: { isOnline: false },
    });
    await firstRun.enqueue();
    const { storage, fileSystem } = firstRun.adapters;
    const test = await launchRequestService({
      adapters: { storage, fileSystem },
    });

    await test.queue.retry();

    expect(test.listPosts().map(readFormFields)).toEqual([
      {
        id: 'request-1',
        partnerId: 'partner-1',
        contactName: 'Amina',
        contact: '06 39 98 12 34',
        message: 'Un acte à traduire.',
        translationDirection: 'ar_fr',
        fileName: 'acte.pdf',
        file: 'content://documents/acte',
      },
    ]);
    expect(await test.countCopies()).toBe(0);
  });

  it.each([
    ['429', createErrorResponse(429)],
    ['503', createErrorResponse(503)],
    ['a captive portal', new FakeResponse(200, '<html>')],
  ])('keeps the request and its copy after %s', async (_, response) => {
    const test = await launchRequestService();
    test.server.handlers[POST] = response;

    await test.enqueue();

    expect(test.queue.listItems()).toMatchObject([{ state: 'queued' }]);
    expect(await test.countCopies()).toBe(1);
  });

  it('sends the later requests after a refused one', async () => {
    const test = await launchRequestService();
    const acceptRequest = test.server.handlers[POST];
    test.server.handlers[POST] = (request) =>
      readFormFields(request).id === 'first'
        ? createErrorResponse(400)
        : acceptRequest(request);

    await test.enqueue('first');
    await test.enqueue('second');

    expect(await test.listSentIds()).toEqual(['second']);
    expect(test.queue.listItems()).toMatchObject([{ state: 'rejected' }]);
  });

  it('does not cut an upload that keeps progressing', async () => {
    const test = await launchRequestService();
    test.server.handlers[POST] = stallUntilAborted;
    await test.enqueue();
    const [{ transport }] = test.listPosts();

    for (const progress of [0.25, 0.5, 0.75]) {
      await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS - 1000);
      transport.onUploadProgress({ progress });
    }

    expect(transport.timeout).toBe(0);
    expect(test.services.outbox.attemptStore.getState()).toEqual({
      'request-1': { status: 'sending', uploadRatio: 0.75 },
    });
  });

  it('fails an upload that has stalled', async () => {
    const test = await launchRequestService();
    test.server.handlers[POST] = stallUntilAborted;
    await test.enqueue();

    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS);

    expect(test.services.outbox.attemptStore.getState()).toMatchObject({
      'request-1': { status: 'failed' },
    });
  });

  it('lists a sent request offline after a restart', async () => {
    const firstRun = await launchRequestService();
    await firstRun.enqueue();
    await jest.advanceTimersByTimeAsync(1);

    const test = await launchRequestService({
      adapters: { storage: firstRun.adapters.storage },
      deviceState: { isOnline: false },
    });

    expect(await test.listSentIds()).toEqual(['request-1']);
  });
});

describe('sessions', () => {
  it('aborts the upload and deletes its copy at sign-out', async () => {
    const test = await launchRequestService();
    test.server.handlers[POST] = stallUntilAborted;
    await signInMember(test);
    await test.enqueue();

    await test.services.session.signOut();

    expect(test.listPosts()[0].transport.signal.aborted).toBe(true);
    expect(await test.countCopies()).toBe(0);
  });

  it('shows nothing of a member to the next one', async () => {
    const test = await launchRequestService();
    await signInMember(test);
    await test.enqueue();

    await test.services.session.signOut();
    await signInMember(test, OTHER_MEMBER);

    expect(await test.listSentIds()).toEqual([]);
    expect((await test.adapters.storage.getAllKeys()).join()).not.toContain(
      `"partnerRequests","${MEMBER.id}"`,
    );
  });

  it('forgets the visitor’s list once a member has signed in', async () => {
    const test = await launchRequestService();
    await test.enqueue();

    await signInMember(test);
    await test.services.session.signOut();
    test.device.setState({ isOnline: false });

    expect(await test.listSentIds()).toEqual([]);
  });

  it('keeps the member’s list while the session is expired', async () => {
    const test = await launchRequestService();
    await signInMember(test);
    await test.enqueue();
    test.services.session.store.setState({ isExpired: true });

    await test.services.queryClient.refetchQueries();

    expect(await test.listSentIds()).toEqual(['request-1']);
  });
});
