import { createCoreServices } from '../../src/services/createCoreServices';
import { createSessionService } from '../../src/services/session/createSessionService';
import { createOutbox } from '../../src/sync/outbox/createOutbox';
import { createSimulatedDevice } from '../device/createSimulatedDevice';
import { createFakeServer, type FakeHandler } from '../memory/createFakeServer';
import {
  createMemoryAdapters,
  type MemoryAdapters,
} from '../memory/createMemoryAdapters';
import { TEST_API_URL } from './createTestServices';

interface OutboxOptions {
  /** Answers each attempt, whose body is `{ id, text }`. */
  handler: FakeHandler;
  isOnline?: boolean;
  adapters?: Partial<MemoryAdapters>;
}

/** The outbox and the session without the features, and one queue whose payload is a text. */
export function launchOutbox({
  handler,
  isOnline = true,
  ...options
}: OutboxOptions) {
  const device = createSimulatedDevice({ isOnline });
  const adapters = { ...createMemoryAdapters(device), ...options.adapters };
  const server = createFakeServer(device, { 'POST /items': handler });
  const core = createCoreServices(adapters, {
    apiUrl: TEST_API_URL,
    httpAdapter: server.adapter,
  });
  const session = createSessionService(core);
  const outbox = createOutbox(core, session);
  // The route exists only on the fake server, so the generated types do not apply.
  const post = core.api.post as (
    path: string,
    options: object,
  ) => Promise<unknown>;
  const cleanedUpIds: string[] = [];
  const queue = outbox.createQueue<string>({
    kind: 'partnerRequest',
    async send({ id, payload }, sendOptions) {
      const body = { id, text: payload };
      await post('/items', { ...sendOptions, body });
    },
    withdraw: async ({ id }) =>
      void (await post('/withdrawals', { body: { id } })),
    describeRejection: () => ({ title: 'Refusée', link: 'oulfa://items' }),
    cleanUp: async ({ id }) => void cleanedUpIds.push(id),
  });
  const stop = core.lifecycle.start();
  const services = { ...core, session, outbox };
  return { services, queue, cleanedUpIds, adapters, device, server, stop };
}
