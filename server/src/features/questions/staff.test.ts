import { beforeEach, describe, expect, it } from 'vitest';
import { createSignedInUser } from '../../../test/factories.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import { createQuestion } from '../../../test/questions.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { pushMessages } from '../push/tables.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);
const WORDING = 'Puis-je prier assis ?';
let member, editor, scholar, otherScholar, question;

beforeEach(async () => {
  [member, editor, scholar, otherScholar] = await Promise.all(
    ['member', 'editor', 'scholar', 'scholar'].map((role) =>
      createSignedInUser(server, role),
    ),
  );
  question = await createQuestion(server, {
    userId: member.id,
    isPublic: true,
    text: `Je suis Karim. ${WORDING}`,
  });
});

async function review(changes) {
  const path = `/staff/questions/${question.id}`;
  const { body } = await server.request.get(path).set(editor.headers);
  return server.request
    .put(path)
    .set(editor.headers)
    .send({ ...body, ...changes });
}

function assign({ id } = scholar) {
  return review({ scholarId: id, publishedText: WORDING });
}

function reject(reason = 'Question déjà traitée.') {
  return server.request
    .post(`/staff/questions/${question.id}/rejection`)
    .set(editor.headers)
    .send({ reason });
}

function readAssigned(suffix, user = scholar) {
  return server.request
    .get(`/staff/assigned-questions${suffix}`)
    .set(user.headers);
}

function writeAssigned(name, body, user = scholar) {
  return server.request
    .put(`/staff/assigned-questions/${question.id}/${name}`)
    .set(user.headers)
    .send(body);
}

async function readAsAsker() {
  const { body } = await server.request.get('/questions').set(member.headers);
  return body.items[0];
}

async function searchPublic(q) {
  const { body } = await server.request.get('/questions/public').query({ q });
  return body.items;
}

describe('an editor', () => {
  it('assigns a question, whose asker keeps the original text', async () => {
    await assign();

    expect(await readAsAsker()).toMatchObject({
      status: 'assigned',
      text: question.text,
    });
  });

  it('does not receive the asker’s account', async () => {
    const { text } = await assign();

    expect(text).not.toContain(member.id);
  });

  it('has the scholar mailed a link, without the text', async () => {
    await assign();
    await server.runJobs();

    const [mail] = await inbox.listMails();
    expect(mail.to[0].address).toBe(scholar.email);
    expect(mail.text).toContain(`assigned-questions/${question.id}`);
    expect(mail.text).not.toContain('assis');
  });

  it.each([
    ['member', true],
    ['scholar', false],
  ])('cannot assign to a %s whose isActive is %s', async (role, isActive) => {
    const user = await createSignedInUser(server, role, { isActive });

    expect((await assign(user)).body.fields).toHaveProperty('scholarId');
  });

  it('reassigns a question without the previous draft', async () => {
    await assign();
    await writeAssigned('draft', { draft: 'Brouillon' });

    await assign(otherScholar);

    await readAssigned(`/${question.id}`).expect(404);
    const { body } = await readAssigned(`/${question.id}`, otherScholar);
    expect(body.draft).toBeNull();
  });

  it('makes a question pending by removing its scholar', async () => {
    await assign();

    expect((await review({ scholarId: null })).body.status).toBe('pending');
  });

  it('gets a conflict for a stale version', async () => {
    await assign();

    const { body } = await review({ publishedText: 'Autre', version: 1 });

    expect(body.code).toBe('version_conflict');
  });

  it('keeps a colleague’s anonymous wording when sending only the scholar', async () => {
    const { version } = (await review({ publishedText: WORDING })).body;

    const { body } = await server.request
      .put(`/staff/questions/${question.id}`)
      .set(editor.headers)
      .send({ scholarId: scholar.id, version });

    expect(body).toMatchObject({ status: 'assigned', publishedText: WORDING });
  });

  it('cannot restore a question that was withdrawn meanwhile', async () => {
    await server.request
      .delete(`/questions/${question.id}`)
      .set(member.headers);

    expect((await assign()).body.code).toBe('question_closed');
  });

  it('cannot give consent in place of the asker', async () => {
    await server.request
      .delete(`/questions/${question.id}/consent`)
      .set(member.headers);

    expect((await review({ isPublic: true })).body.isPublic).toBe(false);
  });

  it('rejects with a reason that the asker reads', async () => {
    await reject().expect(200);

    expect(await readAsAsker()).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Question déjà traitée.',
    });
  });

  it('cannot reject without a reason', async () => {
    await reject(' ').expect(400);
  });

  it.each([
    ['reject', () => reject()],
    ['reassign', () => assign(otherScholar)],
  ])('cannot %s an answered question', async (_name, change) => {
    await assign();
    await writeAssigned('answer', { answer: 'Oui.' });

    expect((await change()).status).toBe(409);
  });

  it('removes a personal detail from the public answer and from the search', async () => {
    await assign();
    await writeAssigned('answer', { answer: 'Oui, Karim.' });

    await review({ publishedAnswer: 'Oui.' });

    expect(await searchPublic('assis')).toMatchObject([{ answer: 'Oui.' }]);
    expect(await searchPublic('Karim')).toEqual([]);
  });
});

describe('a scholar', () => {
  beforeEach(() => assign());

  it('has no access to the question of another scholar', async () => {
    expect((await readAssigned('', otherScholar)).body.total).toBe(0);
    await readAssigned(`/${question.id}`, otherScholar).expect(404);
    await writeAssigned('draft', { draft: 'Non' }, otherScholar).expect(404);
    await writeAssigned('answer', { answer: 'Non' }, otherScholar).expect(404);
  });

  it('receives nothing that identifies the asker', async () => {
    const responses = [
      await readAssigned(''),
      await readAssigned(`/${question.id}`),
      await writeAssigned('draft', { draft: 'Oui' }),
      await writeAssigned('answer', { answer: 'Oui.', previousDraft: 'Oui' }),
    ];

    const identity = [member.id, member.email, member.displayName, 'Karim'];
    for (const { text } of responses) {
      expect(text).toContain(WORDING);
      expect(identity.filter((value) => text.includes(value))).toEqual([]);
    }
  });

  it('cannot search the removed details', async () => {
    expect((await readAssigned('?q=Karim')).body.total).toBe(0);
  });

  it('cannot sort by asker', async () => {
    await readAssigned('?sort=userId').expect(400);
  });

  it('saves a draft, which answers nothing', async () => {
    await writeAssigned('draft', { draft: 'Oui, si' }).expect(200);

    expect((await readAssigned(`/${question.id}`)).body.draft).toBe('Oui, si');
    expect(await readAsAsker()).toMatchObject({ answer: null });
  });

  it.each([
    ['draft', { draft: 'Ancien, modifié', previousDraft: 'Ancien' }],
    ['answer', { answer: 'Ancien, modifié', previousDraft: 'Ancien' }],
  ])(
    'cannot replace a newer draft with the %s of a stale window',
    async (name, body) => {
      await writeAssigned('draft', { draft: 'Récent' });

      await writeAssigned(name, body).expect(409);

      expect((await readAssigned(`/${question.id}`)).body.draft).toBe('Récent');
    },
  );

  it('repeats the save of a draft without a conflict', async () => {
    await writeAssigned('draft', { draft: 'Oui' });

    await writeAssigned('draft', { draft: 'Oui' }).expect(200);
  });

  it('corrects an answer whose consent was withdrawn meanwhile', async () => {
    const { version } = (await writeAssigned('answer', { answer: 'Oui.' }))
      .body;
    await server.request
      .delete(`/questions/${question.id}/consent`)
      .set(member.headers);

    await writeAssigned('answer', { answer: 'Non.', version }).expect(200);
  });

  describe('whose public answer was redacted', () => {
    let version;

    beforeEach(async () => {
      await writeAssigned('answer', { answer: 'Oui, Karim.' });
      ({ version } = (await review({ publishedAnswer: 'Oui.' })).body);
    });

    it('corrects each of the two texts', async () => {
      await writeAssigned('answer', {
        answer: 'Non, Karim.',
        publishedAnswer: 'Non.',
        version,
      });

      expect(await readAsAsker()).toMatchObject({ answer: 'Non, Karim.' });
      expect(await searchPublic('assis')).toMatchObject([{ answer: 'Non.' }]);
    });

    it('does not publish the details again by correcting the asker’s text', async () => {
      await writeAssigned('answer', { answer: 'Non, Karim.', version });

      expect(await searchPublic('assis')).toMatchObject([{ answer: 'Oui.' }]);
    });
  });

  it('answers under their title', async () => {
    await writeAssigned('answer', { answer: 'Oui.' }).expect(200);

    expect(await readAsAsker()).toMatchObject({
      status: 'answered',
      answer: 'Oui.',
      scholarTitle: 'Imam',
    });
  });

  it('corrects an answer only from its current version', async () => {
    const { body } = await writeAssigned('answer', { answer: 'Oui.' });
    const correction = { answer: 'Non.', version: body.version };

    await writeAssigned('answer', { ...correction, version: 1 }).expect(409);
    await writeAssigned('answer', correction).expect(200);

    expect(await searchPublic('assis')).toMatchObject([{ answer: 'Non.' }]);
  });
});

it.each([
  ['an answer', () => writeAssigned('answer', { answer: 'Assis, oui.' })],
  ['a rejection', () => reject('Assis, oui.')],
])(
  'notifies only the asker of %s, once and without its text',
  async (_name, close) => {
    await assign();

    await close();
    await close();

    const messages = await server.db.select().from(pushMessages);
    expect(messages).toMatchObject([
      {
        topic: 'questions',
        userId: member.id,
        link: `oulfa://questions/mine/${question.id}`,
      },
    ]);
    expect(JSON.stringify(messages)).not.toMatch(/assis|Karim/i);
  },
);
