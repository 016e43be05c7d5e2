import { expect, it } from 'vitest';
import {
  createWrongCode,
  readAccount,
  receiveCode,
} from '../../../test/accounts.js';
import { createSignedInUser } from '../../../test/factories.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { users } from '../auth/tables.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);

function submitForm(fields) {
  return server.request.post('/account-deletion').type('form').send(fields);
}

async function requestCode(email) {
  await submitForm({ email }).expect(200);
  return receiveCode(server, inbox);
}

it('deletes the member who enters the mailed code', async () => {
  const { email, token } = await createSignedInUser(server, 'member');
  const code = await requestCode(email);

  const response = await submitForm({ email, code }).expect(200);

  expect(response.text).toContain('Votre compte est supprimé');
  expect(await server.db.$count(users)).toBe(0);
  await readAccount(server, token).expect(401);
});

it('accepts an address in capitals and a code with spaces', async () => {
  const member = await createSignedInUser(server, 'member');
  const email = ` ${member.email.toUpperCase()} `;
  const code = await requestCode(email);

  await submitForm({ email, code: [...code].join(' ') }).expect(200);

  expect(await server.db.$count(users)).toBe(0);
});

it('keeps the account and shows the form again after a wrong code', async () => {
  const { email } = await createSignedInUser(server, 'member');
  const code = createWrongCode(await requestCode(email));

  const response = await submitForm({ email, code }).expect(400);

  expect(response.text).toContain('Ce code est incorrect');
  expect(await server.db.$count(users)).toBe(1);
});

it('refuses a password reset code', async () => {
  const { email } = await createSignedInUser(server, 'member');
  await server.request.post('/auth/password-reset').send({ email });
  const code = await receiveCode(server, inbox);

  await submitForm({ email, code }).expect(400);
});

it('gives a known and an unknown address the same page', async () => {
  const email = 'amina@oulfa.test';
  const unknownPage = (await submitForm({ email })).text;
  await createSignedInUser(server, 'member', { email });

  expect((await submitForm({ email })).text).toBe(unknownPage);
});

it('mails no code to staff or to an unknown address', async () => {
  const editor = await createSignedInUser(server, 'editor');
  await submitForm({ email: editor.email }).expect(200);
  await submitForm({ email: 'inconnu@oulfa.test' }).expect(200);

  await server.runJobs();

  expect(await inbox.listMails()).toEqual([]);
});

it('keeps an incorrect address in its field, as text', async () => {
  const response = await submitForm({ email: '"><b>' }).expect(400);

  expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
  expect(response.text).toContain('Cette adresse e-mail est incorrecte.');
});
