import { AxiosError } from 'axios';
import { createSimulatedDevice } from '../../../dev/device/createSimulatedDevice';
import {
  createErrorResponse,
  createFakeServer,
  FakeResponse,
} from '../../../dev/memory/createFakeServer';
import { getErrorMessage, OfflineError } from './ApiError';
import { createApiClient } from './createApiClient';

function createApi(handlers) {
  const server = createFakeServer(createSimulatedDevice(), handlers);
  return createApiClient('https://api.oulfa.test/', server.adapter);
}

it('encodes path parameters', async () => {
  const api = createApi({ 'GET /news/a%2F..%3Fb': { id: 'found' } });

  const item = await api.get('/news/{id}', { path: { id: 'a/..?b' } });

  expect(item).toEqual({ id: 'found' });
});

it('resolves a media path against the API address', () => {
  expect(createApi({}).resolveUrl('/media/a.jpg')).toBe(
    'https://api.oulfa.test/media/a.jpg',
  );
});

it.each([200, 302, 401, 511])(
  'treats an HTML response with status %i as offline',
  async (status) => {
    const api = createApi({
      'GET /news': new FakeResponse(status, '<html>Portail Wi-Fi</html>'),
    });

    await expect(api.get('/news')).rejects.toBeInstanceOf(OfflineError);
  },
);

it('treats a 15 s timeout as offline', async () => {
  const adapter = jest.fn(() =>
    Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
  );
  const api = createApiClient('https://api.oulfa.test', adapter);

  await expect(api.get('/news')).rejects.toBeInstanceOf(OfflineError);
  expect(adapter.mock.calls[0][0].timeout).toBe(15_000);
});

it('gives the message of the server for a refused request', async () => {
  const api = createApi({
    'GET /news': createErrorResponse(400, 'invalid_input', 'Page invalide.'),
  });

  const error = await api.get('/news').catch((reason) => reason);

  expect(getErrorMessage(error)).toBe('Page invalide.');
});
