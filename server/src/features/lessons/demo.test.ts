import { expect, it } from 'vitest';
import { loadDemoLessons } from '../../../dev/demo/lessons.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();

it('publishes four demo series', async () => {
  await loadDemoLessons(server);

  const { body } = await server.request.get('/lessons').expect(200);

  expect(body.items).toHaveLength(4);
});
