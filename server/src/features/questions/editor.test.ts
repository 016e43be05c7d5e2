import { expect, it } from 'vitest';
import { createSignedInUser } from '../../../test/factories.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import { setUpQuestionReview, WORDING } from '../../../test/questionReview.js';
import { setUpTestServer } from '../../../test/testServer.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);
const {
  fixture,
  reviewQuestion,
  assignQuestion,
  rejectQuestion,
  readAssigned,
  writeAssigned,
  readAsAsker,
  searchPublic,
} = setUpQuestionReview(server);

it('assigns a question, whose asker keeps the original text', async () => {
  await assignQuestion();

  expect(await readAsAsker()).toMatchObject({
    status: 'assigned',
    text: fixture.question.text,
  });
});

it('does not receive the asker’s account', async () => {
  const { text } = await assignQuestion();

  expect(text).not.toContain(fixture.member.id);
});

it('has the scholar mailed a link, without the text', async () => {
  await assignQuestion();
  await server.runJobs();

  const [mail] = await inbox.listMails();
  expect(mail.to[0].address).toBe(fixture.scholar.email);
  expect(mail.text).toContain(`assigned-questions/${fixture.question.id}`);
  expect(mail.text).not.toContain('assis');
});

it.each([
  ['member', true],
  ['scholar', false],
])('cannot assign to a %s whose isActive is %s', async (role, isActive) => {
  const user = await createSignedInUser(server, role, { isActive });

  expect((await assignQuestion(user)).body.fields).toHaveProperty('scholarId');
});

it('reassigns a question without the previous draft', async () => {
  await assignQuestion();
  await writeAssigned('draft', { draft: 'Brouillon' });

  await assignQuestion(fixture.otherScholar);

  await readAssigned(`/${fixture.question.id}`).expect(404);
  const { body } = await readAssigned(
    `/${fixture.question.id}`,
    fixture.otherScholar,
  );
  expect(body.draft).toBeNull();
});

it('makes a question pending by removing its scholar', async () => {
  await assignQuestion();

  expect((await reviewQuestion({ scholarId: null })).body.status).toBe(
    'pending',
  );
});

it('gets a conflict for a stale version', async () => {
  await assignQuestion();

  const { body } = await reviewQuestion({ publishedText: 'Autre', version: 1 });

  expect(body.code).toBe('version_conflict');
});

it('keeps a colleague’s anonymous wording when sending only the scholar', async () => {
  const { version } = (await reviewQuestion({ publishedText: WORDING })).body;

  const { body } = await server.request
    .put(`/staff/questions/${fixture.question.id}`)
    .set(fixture.editor.headers)
    .send({ scholarId: fixture.scholar.id, version });

  expect(body).toMatchObject({ status: 'assigned', publishedText: WORDING });
});

it('cannot restore a question that was withdrawn meanwhile', async () => {
  await server.request
    .delete(`/questions/${fixture.question.id}`)
    .set(fixture.member.headers);

  expect((await assignQuestion()).body.code).toBe('question_closed');
});

it('cannot give consent in place of the asker', async () => {
  await server.request
    .delete(`/questions/${fixture.question.id}/consent`)
    .set(fixture.member.headers);

  expect((await reviewQuestion({ isPublic: true })).body.isPublic).toBe(false);
});

it('rejects with a reason that the asker reads', async () => {
  await rejectQuestion().expect(200);

  expect(await readAsAsker()).toMatchObject({
    status: 'rejected',
    rejectionReason: 'Question déjà traitée.',
  });
});

it('cannot reject without a reason', async () => {
  await rejectQuestion(' ').expect(400);
});

it.each([
  ['reject', () => rejectQuestion()],
  ['reassign', () => assignQuestion(fixture.otherScholar)],
])('cannot %s an answered question', async (_name, change) => {
  await assignQuestion();
  await writeAssigned('answer', { answer: 'Oui.' });

  expect((await change()).status).toBe(409);
});

it('removes a personal detail from the public answer and from the search', async () => {
  await assignQuestion();
  await writeAssigned('answer', { answer: 'Oui, Karim.' });

  await reviewQuestion({ publishedAnswer: 'Oui.' });

  expect(await searchPublic('assis')).toMatchObject([{ answer: 'Oui.' }]);
  expect(await searchPublic('Karim')).toEqual([]);
});
