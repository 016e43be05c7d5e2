import { beforeEach, describe, expect, it } from 'vitest';
import { setUpQuestionReview, WORDING } from '../../../test/questionReview.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();
const {
  fixture,
  reviewQuestion,
  assignQuestion,
  readAssigned,
  writeAssigned,
  readAsAsker,
  searchPublic,
} = setUpQuestionReview(server);

beforeEach(() => assignQuestion());

it('has no access to the question of another scholar', async () => {
  expect((await readAssigned('', fixture.otherScholar)).body.total).toBe(0);
  await readAssigned(`/${fixture.question.id}`, fixture.otherScholar).expect(
    404,
  );
  await writeAssigned('draft', { draft: 'Non' }, fixture.otherScholar).expect(
    404,
  );
  await writeAssigned('answer', { answer: 'Non' }, fixture.otherScholar).expect(
    404,
  );
});

it('receives nothing that identifies the asker', async () => {
  const responses = [
    await readAssigned(''),
    await readAssigned(`/${fixture.question.id}`),
    await writeAssigned('draft', { draft: 'Oui' }),
    await writeAssigned('answer', { answer: 'Oui.', previousDraft: 'Oui' }),
  ];

  const identity = [
    fixture.member.id,
    fixture.member.email,
    fixture.member.displayName,
    'Karim',
  ];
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

  expect((await readAssigned(`/${fixture.question.id}`)).body.draft).toBe(
    'Oui, si',
  );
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

    expect((await readAssigned(`/${fixture.question.id}`)).body.draft).toBe(
      'Récent',
    );
  },
);

it('repeats the save of a draft without a conflict', async () => {
  await writeAssigned('draft', { draft: 'Oui' });

  await writeAssigned('draft', { draft: 'Oui' }).expect(200);
});

it('corrects an answer whose consent was withdrawn meanwhile', async () => {
  const { version } = (await writeAssigned('answer', { answer: 'Oui.' })).body;
  await server.request
    .delete(`/questions/${fixture.question.id}/consent`)
    .set(fixture.member.headers);

  await writeAssigned('answer', { answer: 'Non.', version }).expect(200);
});

describe('whose public answer was redacted', () => {
  let version;

  beforeEach(async () => {
    await writeAssigned('answer', { answer: 'Oui, Karim.' });
    ({ version } = (await reviewQuestion({ publishedAnswer: 'Oui.' })).body);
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
