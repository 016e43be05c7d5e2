import { beforeEach, describe, expect, it } from 'vitest';
import { createSignedInUser, TEST_PASSWORD } from '../../../test/factories.js';
import {
  createAnsweredQuestion,
  createQuestion,
} from '../../../test/questions.js';
import { startSecondInstance } from '../../../test/secondInstance.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { questions } from './tables.js';

const server = setUpTestServer();
let member;

beforeEach(async () => {
  member = await createSignedInUser(server, 'member');
});

function publish(values = {}) {
  return createAnsweredQuestion(server, { userId: member.id, ...values });
}

async function listIds(query = {}, { request } = server) {
  const { body } = await request
    .get('/questions/public')
    .query(query)
    .expect(200);
  return body.items.map(({ id }) => id);
}

/** How many times each kind of public response shows the question. */
async function countAppearances({ id }, instance = server) {
  const detail = await instance.request.get(`/questions/public/${id}`);
  return [
    (await listIds({}, instance)).length,
    (await listIds({ q: 'prière' }, instance)).length,
    Number(detail.ok),
  ];
}

describe('privacy', () => {
  it('hides an answer without consent', async () => {
    const question = await publish({ isPublic: false });

    expect(await countAppearances(question)).toEqual([0, 0, 0]);
  });

  it.each(['pending', 'assigned', 'rejected'])(
    'hides a %s question that has consent',
    async (status) => {
      const values = { userId: member.id, status, isPublic: true };
      const question = await createQuestion(server, values);

      expect(await countAppearances(question)).toEqual([0, 0, 0]);
    },
  );

  it.each([
    ['consent is revoked', ({ id }) => `/questions/${id}/consent`],
    ['the account is deleted', () => '/account'],
  ])('hides an answer on every instance once %s', async (_name, getPath) => {
    const question = await publish();
    const otherInstance = await startSecondInstance(server);
    expect(await countAppearances(question, otherInstance)).toEqual([1, 1, 1]);

    await server.request
      .delete(getPath(question))
      .set(member.headers)
      .send({ password: TEST_PASSWORD });

    expect(await countAppearances(question, otherInstance)).toEqual([0, 0, 0]);
  });

  it('deletes every question with the account', async () => {
    await publish();
    await createQuestion(server, { userId: member.id });

    await server.request
      .delete('/account')
      .set(member.headers)
      .send({ password: TEST_PASSWORD });

    expect(await server.db.$count(questions)).toBe(0);
  });

  it('forbids HTTP caches to store a public response', async () => {
    await server.request
      .get('/questions/public')
      .expect('Cache-Control', 'no-store');
  });

  it('responds with the published wording and nothing of the asker', async () => {
    const { id, answeredAt } = await publish({
      text: 'Je suis Karim. Puis-je prier assis ?',
      publishedText: 'Puis-je prier assis ?',
      answer: 'Oui, Karim.',
      publishedAnswer: '**Oui**.',
    });

    await server.request.get(`/questions/public/${id}`).expect(200, {
      id,
      topic: 'prayer',
      text: 'Puis-je prier assis ?',
      answer: '**Oui**.',
      excerpt: 'Oui.',
      status: 'answered',
      isPublic: true,
      scholarTitle: 'Imam',
      answeredAt: answeredAt.toISOString(),
    });
  });
});

describe('search', () => {
  const text =
    'L’imam peut-il écourter la prière\u00a0? Et les ablutions\u00a0?';
  const answer = 'Oui, pour la sœur qui jeûne. «\u00a0الصَّلَاة\u00a0»';

  it.each([
    'priere',
    'PRIÈRES',
    'prie\u0300re',
    "l'imam",
    'imam ecourter',
    'soeur',
    'jeune',
    'الصلاة',
    'priere ablu',
    'ablutio',
    "prière & | ! ( ' :*",
    'le',
    '???',
  ])('finds an answer with "%s"', async (q) => {
    const { id } = await publish({ text, answer });

    expect(await listIds({ q })).toEqual([id]);
  });

  it.each(['zakat', 'priere zakat'])('finds nothing with "%s"', async (q) => {
    await publish({ text, answer });

    expect(await listIds({ q })).toEqual([]);
  });

  it('ranks a match in the question before a newer match in the answer', async () => {
    const inQuestion = await publish({
      text: 'La zakat ?',
      answeredAt: new Date(0),
    });
    const inAnswer = await publish({ answer: 'Comme la zakat.' });

    expect(await listIds({ q: 'zakat' })).toEqual([inQuestion.id, inAnswer.id]);
  });

  it('ranks a whole word before a newer word that only starts with it', async () => {
    const whole = await publish({ text: 'Le vin ?', answeredAt: new Date(0) });
    const longer = await publish({ text: 'Le vinaigre ?' });

    expect(await listIds({ q: 'vin' })).toEqual([whole.id, longer.id]);
  });

  it.each([{}, { q: 'priere' }])('filters %o by topic', async (query) => {
    await publish({ topic: 'prayer' });
    const { id } = await publish({ topic: 'fasting' });

    expect(await listIds({ ...query, topic: 'fasting' })).toEqual([id]);
  });

  it.each([{}, { q: 'priere' }, { q: 'souvenez' }])(
    'pages %o by 20, newest first',
    async (query) => {
      const rows = await Promise.all(
        Array.from({ length: 23 }, (_, index) =>
          publish({ answeredAt: new Date(2026, 0, 30 - index) }),
        ),
      );
      const ids = rows.map(({ id }) => id);

      expect(await listIds(query)).toEqual(ids.slice(0, 20));
      expect(await listIds({ ...query, page: 2 })).toEqual(ids.slice(20));
    },
  );
});
