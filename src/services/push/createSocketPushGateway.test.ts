import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createSocketPushGateway } from './createSocketPushGateway';

function createMessage(id) {
  return { id, topic: 'alms', title: 'Collecte', body: '', link: 'oulfa://' };
}

function createGateway(messages, options = {}) {
  const testServices = createTestServices({
    handlers: {
      'GET /push/messages': ({ query: { after = Infinity } }) => ({
        items: messages.filter(({ id }) => id > after),
        cursor: messages.at(-1)?.id ?? 0,
      }),
    },
    ...options,
  });
  const { services } = testServices;
  const gateway = createSocketPushGateway(services, services.device);
  const deliveredIds = [];
  gateway.onMessage(async ({ id }) => void deliveredIds.push(id));
  return { ...testServices, gateway, deliveredIds };
}

it('delivers nothing from before the first launch', async () => {
  const { gateway, deliveredIds } = createGateway([createMessage(1)]);

  await gateway.catchUp();

  expect(deliveredIds).toEqual([]);
});

it('delivers a missed message once when two catch-ups overlap', async () => {
  const messages = [];
  const { gateway, deliveredIds } = createGateway(messages);
  await gateway.catchUp();
  messages.push(createMessage(1), createMessage(2));

  await Promise.all([gateway.catchUp(), gateway.catchUp()]);

  expect(deliveredIds).toEqual([1, 2]);
});

it('continues from its cursor after a restart', async () => {
  const messages = [createMessage(1)];
  const firstRun = createGateway(messages);
  await firstRun.gateway.catchUp();
  messages.push(createMessage(2));

  const { storage, secureStorage } = firstRun.adapters;
  const secondRun = createGateway(messages, {
    adapters: { storage, secureStorage },
  });
  await secondRun.gateway.catchUp();

  expect(secondRun.deliveredIds).toEqual([2]);
});

it('registers a new device id when the server refuses the stored one', async () => {
  const { gateway, server } = createGateway([]);
  const ids = [];
  server.handlers['POST /devices'] = ({ body }) =>
    ids.push(body.id) === 1
      ? createErrorResponse(409, 'device_id_taken')
      : { deviceToken: 'new-token' };

  await gateway.catchUp();

  expect(new Set(ids).size).toBe(2);
  expect(server.requests.at(-1).headers['X-Device-Token']).toBe('new-token');
});
