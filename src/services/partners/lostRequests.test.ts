import { createNetworkError } from '../../../dev/memory/createFakeServer';
import {
  createPartnerHandlers,
  createPartnerRequest,
  readFormFields,
} from '../../../dev/testing/factories/partners';
import {
  flushPromises,
  launchServices,
} from '../../../dev/testing/launchServices';

const POST = 'POST /partner-requests';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') }));

it.each([
  [{}, [{ id: 'request-1', firstSentAt: '2027-01-10T12:00:00.000Z' }]],
  [{ status: 'closed' }, []],
  [{ createdAt: '2026-06-01T12:00:00.000Z' }, []],
])(
  'sends again, of a request %j that the server lost, %j',
  async (overrides, expected) => {
    const { services, server } = await launchServices({
      handlers: {
        'GET /partner-requests': { items: [createPartnerRequest(overrides)] },
      },
    });
    await services.content.revalidate();
    Object.assign(server.handlers, createPartnerHandlers());

    await services.content.revalidate();

    expect(
      server.requests.filter(({ route }) => route === POST).map(readFormFields),
    ).toMatchObject(expected);
  },
);

it('says that the partner had received a deleted request', async () => {
  const { services, device } = await launchServices({
    deviceState: { notificationPermission: 'granted' },
    handlers: {
      [POST]: () => Promise.reject(createNetworkError()),
      'DELETE /partner-requests/a': { wasMailed: true },
    },
  });
  const { partner, contactName, contact, message } = createPartnerRequest();
  await services.partnerRequests.queue.enqueue('a', {
    partner,
    contactName,
    contact,
    message,
    attachment: null,
  });
  await flushPromises();

  await services.partnerRequests.queue.discard('a');

  expect(device.getState().shownNotifications).toMatchObject([
    { title: 'Votre demande était déjà partie' },
  ]);
});
