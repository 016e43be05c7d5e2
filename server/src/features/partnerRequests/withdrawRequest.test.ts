import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createDevice } from '../../../test/factories.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import {
  createPartner,
  createPdf,
  listPrivateFiles,
  postRequest,
} from '../../../test/partners.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { partnerRequests } from './tables.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);
let device;
let partner;
let id;

beforeEach(async () => {
  device = await createDevice(server);
  partner = await createPartner(server);
  id = randomUUID();
});

function sendRequest(fields = {}) {
  return postRequest(server, device.headers, {
    id,
    partnerId: partner.id,
    ...fields,
  });
}

function withdraw({ headers } = device) {
  return server.request.delete(`/partner-requests/${id}`).set(headers);
}

it('deletes the request and its file before the partner is mailed', async () => {
  await sendRequest({ file: createPdf() }).expect(201);

  await withdraw().expect(200, { wasMailed: false });
  await server.runJobs();

  expect(await server.db.$count(partnerRequests)).toBe(0);
  expect(await listPrivateFiles(server)).toEqual([]);
  expect(await inbox.listMails()).toEqual([]);
});

it('says that the partner was mailed, also when repeated', async () => {
  await sendRequest();
  await server.runJobs();

  await withdraw().expect(200, { wasMailed: true });
  await withdraw().expect(200, { wasMailed: true });
});

it('refuses a submission that arrives after its withdrawal', async () => {
  await withdraw().expect(200);

  await sendRequest().expect(409);

  expect(await server.db.$count(partnerRequests)).toBe(0);
});

it('keeps the request of another sender', async () => {
  await sendRequest();

  await withdraw(await createDevice(server)).expect(404);

  expect(await server.db.$count(partnerRequests)).toBe(1);
});

it('stores a request that is sent again after a restore, without a second mail', async () => {
  const firstSentAt = '2027-01-02T10:00:00.000Z';

  const { body } = await sendRequest({ firstSentAt }).expect(201);
  await server.runJobs();

  expect(body.createdAt).toBe(firstSentAt);
  expect(await inbox.listMails()).toEqual([]);
});
