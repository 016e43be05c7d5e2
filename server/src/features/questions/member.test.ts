import { beforeEach, describe, expect, it } from 'vitest';
import { createSignedInUser } from '../../../test/factories.js';
import {
  createQuestion,
  createQuestionInput,
} from '../../../test/questions.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { questions } from './tables.js';

const server = setUpTestServer();
let member;

beforeEach(async () => {
  member = await createSignedInUser(server, 'member');
});

function ask(input = createQuestionInput(), user = member) {
  return server.request.post('/questions').set(user.headers).send(input);
}

function withdraw({ id }, user = member) {
  return server.request.delete(`/questions/${id}`).set(user.headers);
}

function createOwnQuestions(...statuses) {
  return Promise.all(
    statuses.map((status) =>
      createQuestion(server, { userId: member.id, status }),
    ),
  );
}

describe('asking', () => {
  it('stores a pending question that is private by default', async () => {
    const { body } = await ask().expect(201);

    expect(body).toMatchObject({ status: 'pending', isPublic: false });
  });

  it('ignores a status or a userId in the request', async () => {
    const other = await createSignedInUser(server, 'member');

    await ask(createQuestionInput({ status: 'answered', userId: other.id }));

    expect(await server.db.select().from(questions)).toMatchObject([
      { status: 'pending', userId: member.id },
    ]);
  });

  it.each([
    ['19 letters', 'a'.repeat(19), 400],
    ['20 letters', 'a'.repeat(20), 201],
    ['19 letters between spaces', ` ${'a'.repeat(19)}\n`, 400],
    ['1,000 letters', 'a'.repeat(1000), 201],
    ['1,001 letters', 'a'.repeat(1001), 400],
    ['10 emoji', '🕌'.repeat(10), 400],
    ['1,000 emoji', '🕌'.repeat(1000), 201],
    ['1,000 decomposed accents', 'e\u0301'.repeat(1000), 201],
    ['1,000 characters with CRLF', `${'a\r\n'.repeat(499)}aa`, 201],
  ])('answers a text of %s', async (_name, text, expectedStatus) => {
    await ask(createQuestionInput({ text })).expect(expectedStatus);
  });

  it('refuses the id of another member without revealing that question', async () => {
    const [question] = await createOwnQuestions('pending');
    const other = await createSignedInUser(server, 'member');

    const { body } = await ask(createQuestionInput({ id: question.id }), other);

    expect(body.code).toBe('question_id_taken');
  });
});

describe('the limit of 3 open questions', () => {
  it('counts pending and assigned questions', async () => {
    await createOwnQuestions('pending', 'assigned', 'assigned');

    const { body } = await ask().expect(409);

    expect(body.message).toContain('3 questions en cours');
  });

  it('does not count closed questions', async () => {
    await createOwnQuestions('pending', 'pending');
    await createOwnQuestions('answered', 'rejected', 'withdrawn');

    await ask().expect(201);
  });

  it('accepts one of 10 concurrent submissions, and a retry of that one', async () => {
    await createOwnQuestions('pending', 'assigned');

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => ask()),
    );
    const successes = responses.filter(({ status }) => status === 201);

    expect(successes).toHaveLength(1);
    await ask(createQuestionInput({ id: successes[0].body.id })).expect(201);
    expect(await server.db.$count(questions)).toBe(3);
  });

  it('stores one row for concurrent repeats of an id', async () => {
    const input = createQuestionInput();

    await Promise.all([ask(input).expect(201), ask(input).expect(201)]);

    expect(await server.db.$count(questions)).toBe(1);
  });
});

describe('listing', () => {
  it('returns only the questions of the member', async () => {
    await createOwnQuestions('pending');
    const other = await createSignedInUser(server, 'member');

    await server.request
      .get('/questions')
      .set(other.headers)
      .expect(200, { items: [] });
  });

  it('hides the draft of the scholar', async () => {
    await createQuestion(server, { userId: member.id, draft: 'Brouillon' });

    const { text } = await server.request.get('/questions').set(member.headers);

    expect(text).toContain('prière');
    expect(text).not.toContain('Brouillon');
  });
});

describe('withdrawing', () => {
  it('erases the text of a pending question', async () => {
    const [question] = await createOwnQuestions('pending');

    await withdraw(question).expect(200);

    expect(await server.db.select().from(questions)).toMatchObject([
      { status: 'withdrawn', text: '', publishedText: '' },
    ]);
  });

  it('is not undone by a late repeat of the submission', async () => {
    const input = createQuestionInput();
    await ask(input);
    await withdraw(input);

    const { body } = await ask(input).expect(201);

    expect(body).toMatchObject({ status: 'withdrawn', text: '' });
  });

  it.each(['assigned', 'answered', 'rejected'])(
    'refuses a question that is %s',
    async (status) => {
      const [question] = await createOwnQuestions(status);

      await withdraw(question).expect(409);
    },
  );

  it.each(['', '/consent'])(
    'answers 404 to DELETE /questions/{id}%s by another member',
    async (suffix) => {
      const [question] = await createOwnQuestions('pending');
      const other = await createSignedInUser(server, 'member');

      await withdraw({ id: question.id + suffix }, other).expect(404);
    },
  );
});

describe('withdrawing a question whose response was lost', () => {
  function withdrawUnconfirmed({ id }) {
    return withdraw({ id }).query({ topic: 'prayer' });
  }

  it('erases the question that had arrived', async () => {
    const input = createQuestionInput({ isPublic: true });
    await ask(input);

    const { body } = await withdrawUnconfirmed(input).expect(200);

    expect(body).toMatchObject({
      status: 'withdrawn',
      text: '',
      isPublic: false,
    });
  });

  it('voids the submission that arrives later', async () => {
    const input = createQuestionInput();
    await withdrawUnconfirmed(input).expect(200);

    const { body } = await ask(input);

    expect(body).toMatchObject({ status: 'withdrawn', text: '' });
  });

  it('does not reach the question of another member', async () => {
    const input = createQuestionInput();
    await ask(input, await createSignedInUser(server, 'member'));

    await withdrawUnconfirmed(input).expect(404);
  });
});
