import {
  createErrorResponse,
  createNetworkError,
} from '../../../dev/memory/createFakeServer';
import {
  createQuestion,
  createQuestionHandlers,
} from '../../../dev/testing/factories/questions';
import {
  flushPromises,
  launchServices,
} from '../../../dev/testing/launchServices';
import { MEMBER, signInMember } from '../../../dev/testing/members';
import { createMyQuestionsQuery } from '../queries/questionQueries';

const ANSWER = { status: 'answered', answer: 'Oui.' };
const WITHDRAWAL_ROUTE = 'DELETE /questions/question-1';
const REVOCATION_ROUTE = 'DELETE /questions/question-1/consent';

beforeEach(() => jest.useFakeTimers());

async function launchWithQuestions(questions) {
  const app = await launchServices({
    handlers: {
      ...createQuestionHandlers(questions),
      [WITHDRAWAL_ROUTE]: createQuestion({ status: 'withdrawn' }),
      [REVOCATION_ROUTE]: () => ({ ...questions[0], isPublic: false }),
    },
  });
  await signInMember(app);
  await app.services.content.revalidate();
  return app;
}

function listWrites({ server }) {
  return server.requests
    .map(({ route }) => route)
    .filter((route) => /^(POST|DELETE) \/questions/.test(route));
}

it.each([
  ['remove', WITHDRAWAL_ROUTE],
  ['revokeConsent', REVOCATION_ROUTE],
])('completes %s after a lost response', async (action, route) => {
  const app = await launchWithQuestions([createQuestion()]);
  const { handlers } = app.server;
  const handler = handlers[route];
  handlers[route] = () => {
    handlers[route] = handler;
    throw createNetworkError();
  };

  await app.services.questions[action]('question-1');

  expect(listWrites(app)).toEqual([route, route]);
});

describe('after a restore', () => {
  async function restore(held, restored) {
    const questions = [createQuestion(held)];
    const app = await launchWithQuestions(questions);
    questions.splice(0, 1, ...(restored ? [createQuestion(restored)] : []));
    await app.services.content.revalidate();
    const query = createMyQuestionsQuery(app.services.api, MEMBER.id);
    return {
      writes: listWrites(app),
      listed: await app.services.content.restore(query),
    };
  }

  it.each([
    ['a revocation', ANSWER, { ...ANSWER, isPublic: true }, [REVOCATION_ROUTE]],
    [
      'a withdrawal',
      { status: 'withdrawn' },
      { isPublic: true },
      [WITHDRAWAL_ROUTE],
    ],
    ['an open question', { status: 'assigned' }, null, ['POST /questions']],
    ['nothing for a withdrawn question', { status: 'withdrawn' }, null, []],
    ['nothing for a later answer', {}, ANSWER, []],
  ])('sends %s', async (_, held, restored, expected) => {
    expect((await restore(held, restored)).writes).toEqual(expected);
  });

  it.each([[null], [{ status: 'assigned' }]])(
    'keeps an answer when the server has %j',
    async (restored) => {
      expect((await restore(ANSWER, restored)).listed).toMatchObject([ANSWER]);
    },
  );
});

describe('deleting a queued question that the server received', () => {
  async function launchWithLostResponse(status) {
    const questions = [];
    const app = await launchWithQuestions(questions);
    app.server.handlers['POST /questions'] = () => {
      questions[0] = createQuestion({ status, isPublic: true });
      throw createNetworkError();
    };
    await app.services.questions.queue.enqueue('question-1', {
      topic: 'prayer',
      text: 'Texte',
      isPublic: true,
    });
    await flushPromises();
    return app;
  }

  it('withdraws it', async () => {
    const app = await launchWithLostResponse('pending');

    expect(await app.services.questions.remove('question-1')).toBe('deleted');

    expect(listWrites(app)).toContain(WITHDRAWAL_ROUTE);
  });

  it('revokes its consent when a scholar already has it', async () => {
    const app = await launchWithLostResponse('assigned');
    app.server.handlers[WITHDRAWAL_ROUTE] = createErrorResponse(
      409,
      'question_not_pending',
    );

    expect(await app.services.questions.remove('question-1')).toBe('kept');

    expect(listWrites(app)).toContain(REVOCATION_ROUTE);
  });
});
