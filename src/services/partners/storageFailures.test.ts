import { createNetworkError } from '../../../dev/memory/createFakeServer';
import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import {
  createPartnerHandlers,
  createPartnerRequest,
  createPickedFile,
} from '../../../dev/testing/factories/partners';
import {
  flushPromises,
  getRestartOptions,
  launchServices,
} from '../../../dev/testing/launchServices';
import { VISITOR_ID } from '../../domain/records/memberRecord';
import { copyAttachment } from './attachmentFiles';

beforeEach(() => jest.useFakeTimers());

it('deletes no attachment while the outbox cannot be read', async () => {
  const storage = createMemoryStorage();
  storage.getItem = () => Promise.reject(new Error('Storage is locked'));
  const { services, adapters } = await launchServices({
    adapters: { storage },
  });
  await copyAttachment(adapters.fileSystem, createPickedFile());

  await services.partnerRequests.removeUnusedAttachments();

  expect(adapters.fileSystem.files.size).toBe(1);
});

it('stores a sent request although the list cannot be fetched', async () => {
  const previous = await launchServices({
    handlers: {
      ...createPartnerHandlers(),
      'GET /partner-requests': () => Promise.reject(createNetworkError()),
    },
  });
  await previous.services.partnerRequests.queue.enqueue('request-1', {
    ...createPartnerRequest(),
    attachment: null,
  });
  await flushPromises();

  const { services } = await launchServices(getRestartOptions(previous));
  const requests = await services.queryClient.fetchQuery(
    services.partnerRequests.createSentQuery(VISITOR_ID),
  );

  expect(requests.map(({ id }) => id)).toEqual(['request-1']);
});
