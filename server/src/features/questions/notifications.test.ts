import { expect, it } from 'vitest';
import { setUpQuestionReview } from '../../../test/questionReview.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { pushMessages } from '../push/tables.js';

const server = setUpTestServer();
const { fixture, assignQuestion, rejectQuestion, writeAssigned } =
  setUpQuestionReview(server);

it.each([
  ['an answer', () => writeAssigned('answer', { answer: 'Assis, oui.' })],
  ['a rejection', () => rejectQuestion('Assis, oui.')],
])(
  'notifies only the asker of %s, once and without its text',
  async (_name, close) => {
    await assignQuestion();

    await close();
    await close();

    const messages = await server.db.select().from(pushMessages);
    expect(messages).toMatchObject([
      {
        topic: 'questions',
        userId: fixture.member.id,
        link: `oulfa://questions/mine/${fixture.question.id}`,
      },
    ]);
    expect(JSON.stringify(messages)).not.toMatch(/assis|Karim/i);
  },
);
