import { beforeEach, expect, it } from 'vitest';
import { createDevice, createSignedInUser } from '../../../test/factories.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import { createPartner, postRequest } from '../../../test/partners.js';
import { startRefusingMailServer } from '../../../test/refusingMailServer.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { partners } from '../partners/tables.js';
import { sendPartnerMailJob } from './partnerMail.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);
let editor, requestId;

beforeEach(async () => {
  editor = await createSignedInUser(server, 'editor');
  const { id: partnerId } = await createPartner(server);
  const { headers } = await createDevice(server);
  requestId = (await postRequest(server, headers, { partnerId })).body.id;
});

async function sendRefusedMail() {
  const config = { ...server.config, smtpUrl: await startRefusingMailServer() };
  await sendPartnerMailJob.run({ ...server, config }, { requestId });
}

async function listUndelivered() {
  const { body } = await server.request
    .get('/staff/partner-requests?isUndelivered=true')
    .set(editor.headers);
  return body.items;
}

it('lists a request whose mail was refused', async () => {
  await sendRefusedMail();

  expect(await listUndelivered()).toMatchObject([
    { mailFailure: 'refused', mailedAt: null },
  ]);
});

it('lists a request whose mail server is unreachable', async () => {
  await inbox.runDuringOutage(() => server.runJobs());

  expect(await listUndelivered()).toMatchObject([
    { mailFailure: 'unreachable' },
  ]);
});

it('mails a refused request once to the corrected address, after two resends', async () => {
  await sendRefusedMail();
  await server.db.update(partners).set({ email: 'accueil@partenaire.test' });
  const resendMail = () =>
    server.request
      .post(`/staff/partner-requests/${requestId}/mail`)
      .set(editor.headers)
      .expect(200);

  await resendMail();
  await resendMail();
  await server.runJobs();

  expect(await inbox.listMails()).toMatchObject([
    { to: [{ address: 'accueil@partenaire.test' }] },
  ]);
  expect(await listUndelivered()).toEqual([]);
});
