import { beforeEach } from 'vitest';
import type { QuestionRow } from '../src/features/questions/tables.js';
import { createSignedInUser } from './factories.js';
import { createQuestion } from './questions.js';
import type { TestServer } from './testServer.js';

export const WORDING = 'Puis-je prier assis ?';

type User = Awaited<ReturnType<typeof createSignedInUser>>;

interface ReviewFixture extends Record<
  'member' | 'editor' | 'scholar' | 'otherScholar',
  User
> {
  question: QuestionRow;
}

/** Creates a pending question that names its asker before each test, and returns the requests of each role about it. */
export function setUpQuestionReview(server: TestServer) {
  const fixture = {} as ReviewFixture;

  beforeEach(async () => {
    fixture.member = await createSignedInUser(server, 'member');
    fixture.editor = await createSignedInUser(server, 'editor');
    fixture.scholar = await createSignedInUser(server, 'scholar');
    fixture.otherScholar = await createSignedInUser(server, 'scholar');
    fixture.question = await createQuestion(server, {
      userId: fixture.member.id,
      isPublic: true,
      text: `Je suis Karim. ${WORDING}`,
    });
  });

  async function reviewQuestion(changes: object) {
    const { headers } = fixture.editor;
    const path = `/staff/questions/${fixture.question.id}`;
    const stored = await server.request.get(path).set(headers);
    return server.request
      .put(path)
      .set(headers)
      .send({ ...(stored.body as object), ...changes });
  }

  return {
    fixture,
    reviewQuestion,
    assignQuestion: ({ id } = fixture.scholar) =>
      reviewQuestion({ scholarId: id, publishedText: WORDING }),
    rejectQuestion: (reason = 'Question déjà traitée.') =>
      server.request
        .post(`/staff/questions/${fixture.question.id}/rejection`)
        .set(fixture.editor.headers)
        .send({ reason }),
    readAssigned: (suffix: string, user = fixture.scholar) =>
      server.request
        .get(`/staff/assigned-questions${suffix}`)
        .set(user.headers),
    writeAssigned: (
      name: 'draft' | 'answer',
      body: object,
      user = fixture.scholar,
    ) =>
      server.request
        .put(`/staff/assigned-questions/${fixture.question.id}/${name}`)
        .set(user.headers)
        .send(body),
    readAsAsker: async () => {
      const response = await server.request
        .get('/questions')
        .set(fixture.member.headers);
      return (response.body as { items: unknown[] }).items[0];
    },
    searchPublic: async (q: string) => {
      const response = await server.request
        .get('/questions/public')
        .query({ q });
      return (response.body as { items: unknown[] }).items;
    },
  };
}
