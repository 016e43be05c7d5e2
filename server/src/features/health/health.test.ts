import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();

it.each(['/health/live', '/health/ready'])('answers %s', async (path) => {
  const response = await server.request.get(path).expect(200);

  expect(response.body).toEqual({ status: 'ok' });
});
