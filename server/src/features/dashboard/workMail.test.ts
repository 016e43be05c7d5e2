import { beforeEach, expect, it } from 'vitest';
import { createDevice, createSignedInUser } from '../../../test/factories.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import { createPartner, postRequest } from '../../../test/partners.js';
import { createQuestion } from '../../../test/questions.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { sendWorkMailJob } from './workMail.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);
let editor, userId;

beforeEach(async () => {
  editor = await createSignedInUser(server, 'editor');
  userId = (await createSignedInUser(server, 'member')).id;
});

async function listEditorMails() {
  const mails = await inbox.listMails();
  return mails.filter(({ to }) => to[0].address === editor.email);
}

async function sendRequest(kind) {
  const { id: partnerId } = await createPartner(server, { kind });
  await postRequest(server, (await createDevice(server)).headers, {
    partnerId,
  });
  await server.runJobs();
}

it('groups the work that has arrived in one mail', async () => {
  await createQuestion(server, { userId });
  await createQuestion(server, { userId });
  await sendRequest('food_aid');

  await sendWorkMailJob.run(server);

  const mails = await listEditorMails();
  expect(mails).toHaveLength(1);
  expect(mails[0].text).toMatch(/non vues\D+1\s+Questions à confier\D+2/);
});

it('holds no private text', async () => {
  await createQuestion(server, { userId });
  await sendRequest('funeral');

  const [{ subject, text, html }] = await listEditorMails();

  expect(subject + text + html).not.toMatch(/oubliée|Amina|rappeler|39 98/);
});

it('does not mail the same work twice', async () => {
  await createQuestion(server, { userId });
  await sendWorkMailJob.run(server);

  await sendWorkMailJob.run(server);

  expect(await listEditorMails()).toHaveLength(1);
});

it('mails again when more work arrives', async () => {
  await createQuestion(server, { userId });
  await sendWorkMailJob.run(server);
  await createQuestion(server, { userId });

  await sendWorkMailJob.run(server);

  expect(await listEditorMails()).toHaveLength(2);
});

it('mails a funeral request without waiting for the schedule', async () => {
  await sendRequest('funeral');

  expect(await listEditorMails()).toMatchObject([
    { subject: 'Une demande aux pompes funèbres vous attend' },
  ]);
});

it('sends nothing to an editor who turned it off', async () => {
  await server.request
    .put('/staff/dashboard/work-mail')
    .set(editor.headers)
    .send({ receivesWorkMail: false })
    .expect(204);

  await sendRequest('funeral');

  expect(await listEditorMails()).toEqual([]);
});
