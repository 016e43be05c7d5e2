import { expect, it, vi } from 'vitest';
import { createDevice } from '../../test/factories.js';
import { createPartner, createPdf, postRequest } from '../../test/partners.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer({
  getEnvironment: () => ({ MEDIA_RESERVE_MB: '1000000000' }),
});

async function sendPartnerRequest(file) {
  const { headers } = await createDevice(server);
  const { id: partnerId } = await createPartner(server);
  return postRequest(server, headers, { partnerId, file });
}

it('answers 507 to an upload on a full disk', async () => {
  const { status, body } = await sendPartnerRequest(createPdf());

  expect([status, body.code]).toEqual([507, 'storage_full']);
});

it('logs the free space of a full disk', async () => {
  const logError = vi.spyOn(server.logger, 'error');

  await sendPartnerRequest(createPdf());

  expect(logError.mock.lastCall[0].err.message).toMatch(/has \d+ free bytes/);
});

it('accepts a request without a file on a full disk', async () => {
  expect((await sendPartnerRequest()).status).toBe(201);
});

it('is not ready on a full disk', async () => {
  await server.request.get('/health/ready').expect(503);
});
