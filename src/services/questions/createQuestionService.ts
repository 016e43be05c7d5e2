import type { Outbox } from '../../sync/outbox/createOutbox';
import type { OutboxQueue } from '../../sync/outbox/outboxTypes';
import type { CoreServices } from '../createCoreServices';
import {
  createLatestAnswersQuery,
  createMyQuestionsQuery,
  PUBLIC_ANSWERS_KEY,
  type Question,
} from '../queries/questionQueries';
import type { SessionService } from '../session/createSessionService';

export type QuestionPayload = Pick<Question, 'topic' | 'text' | 'isPublic'>;

export interface QuestionService {
  queue: OutboxQueue<QuestionPayload>;
  withdraw(id: string): Promise<void>;
  revokeConsent(id: string): Promise<void>;
}

function mergeQuestion(questions: Question[], question: Question): Question[] {
  return questions.some(({ id }) => id === question.id)
    ? questions.map((other) => (other.id === question.id ? question : other))
    : [question, ...questions];
}

export function createQuestionService(
  core: CoreServices,
  session: SessionService,
  outbox: Outbox,
): QuestionService {
  const { api, content, queryClient, reportError } = core;

  /** Stores the reply of `request`, then reloads the list, which a refusal also shows to be stale. */
  async function applyWrite(request: () => Promise<Question>): Promise<void> {
    const query = createMyQuestionsQuery(api, session.getOwnerId());
    const { queryKey } = query;
    const signal = session.getSignal();
    try {
      const question = await request();
      await content
        .update(
          query,
          (questions = []) => mergeQuestion(questions, question),
          signal,
        )
        .catch(reportError);
    } finally {
      if (!signal.aborted) void queryClient.invalidateQueries({ queryKey });
    }
  }

  /** Drops this phone's copies of the public answers, one of which may have become private. */
  async function resetPublicAnswers(): Promise<void> {
    await content.remove(PUBLIC_ANSWERS_KEY);
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey.includes(PUBLIC_ANSWERS_KEY),
    });
    void queryClient.prefetchQuery(createLatestAnswersQuery(api));
  }

  // Keeps the list readable offline, where it also gives the count of open questions.
  content.addQueries(() =>
    session.getStatus() === 'signedIn'
      ? [createMyQuestionsQuery(api, session.getOwnerId())]
      : [],
  );
  session.onChange(() => void content.revalidate());
  session.addMemberData({
    hasUnsentData: () => false,
    async removeData(_userId, reason) {
      await core.adapters.notifications.cancelDisplayed(
        'oulfa://questions/mine/',
      );
      if (reason === 'accountDeletion') await resetPublicAnswers();
    },
  });

  return {
    queue: outbox.createQueue<QuestionPayload>({
      kind: 'question',
      send: ({ id, payload }, options) =>
        applyWrite(() =>
          api.post('/questions', { ...options, body: { ...payload, id } }),
        ),
    }),
    withdraw: (id) =>
      applyWrite(() => api.delete('/questions/{id}', { path: { id } })),
    async revokeConsent(id) {
      await applyWrite(() =>
        api.delete('/questions/{id}/consent', { path: { id } }),
      );
      await resetPublicAnswers();
    },
  };
}
