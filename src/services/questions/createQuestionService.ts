import { t } from '../../i18n';
import type { OutboxItem } from '../../store/outboxStore';
import type { Outbox } from '../../sync/outbox/createOutbox';
import type { OutboxQueue } from '../../sync/outbox/outboxTypes';
import { hasStatus, OfflineError } from '../api/ApiError';
import type { CoreServices } from '../createCoreServices';
import {
  createLatestAnswersQuery,
  createMyQuestionsQuery,
  PUBLIC_ANSWERS_KEY,
  type Question,
} from '../queries/questionQueries';
import type { SessionService } from '../session/createSessionService';
import { showAlert } from '../showAlert';

const MY_QUESTION_LINK_PREFIX = 'oulfa://questions/mine/';

export type QuestionPayload = Pick<Question, 'topic' | 'text' | 'isPublic'>;

export interface QuestionService {
  queue: OutboxQueue<QuestionPayload>;
  /** Deletes a question, queued or sent. It is `kept` if a scholar already had it, and `pending` until the server is reached. */
  remove(id: string): Promise<'deleted' | 'pending' | 'kept'>;
  revokeConsent(id: string): Promise<void>;
}

function mergeQuestion(questions: Question[], question: Question): Question[] {
  return questions.some(({ id }) => id === question.id)
    ? questions.map((other) => (other.id === question.id ? question : other))
    : [question, ...questions];
}

/** Repeats an idempotent request once, since it may have succeeded with its response lost. */
function retryOnce<Result>(request: () => Promise<Result>): Promise<Result> {
  return request().catch((error: unknown) => {
    if (error instanceof OfflineError) return request();
    throw error;
  });
}

export function createQuestionService(
  core: CoreServices,
  session: SessionService,
  outbox: Outbox,
): QuestionService {
  const { api, content, queryClient, reportError } = core;

  /** Stores the response of `request`, then reloads the list, which a refusal also shows to be stale. */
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
        MY_QUESTION_LINK_PREFIX,
      );
      if (reason === 'accountDeletion') await resetPublicAnswers();
    },
    async copyData(fromUserId, toUserId) {
      const questions = await content.restore(
        createMyQuestionsQuery(api, fromUserId),
      );
      await content.update(
        createMyQuestionsQuery(api, toUserId),
        () => questions,
      );
    },
  });

  async function revokeConsent(id: string): Promise<void> {
    await applyWrite(() =>
      retryOnce(() => api.delete('/questions/{id}/consent', { path: { id } })),
    );
    await resetPublicAnswers();
  }

  /** A question that a scholar already has cannot be deleted, but it can be kept from publication. */
  async function withdrawItem({
    id,
    payload: { topic },
  }: OutboxItem<QuestionPayload>): Promise<void> {
    try {
      await applyWrite(() =>
        api.delete('/questions/{id}', { path: { id }, query: { topic } }),
      );
    } catch (error) {
      if (!hasStatus(error, 409)) throw error;
      await revokeConsent(id);
      await showAlert(core, {
        id: `outbox-${id}`,
        title: t('questions.alerts.kept.title'),
        body: t('questions.alerts.kept.body'),
        link: MY_QUESTION_LINK_PREFIX + id,
      });
    }
  }

  const queue = outbox.createQueue<QuestionPayload>({
    kind: 'question',
    send: ({ id, payload }, options) =>
      applyWrite(() =>
        api.post('/questions', { ...options, body: { ...payload, id } }),
      ),
    withdraw: withdrawItem,
    describeRejection: ({ id }) => ({
      title: t('questions.alerts.rejected'),
      link: MY_QUESTION_LINK_PREFIX + id,
    }),
  });

  return {
    queue,
    revokeConsent,
    async remove(id) {
      if (!queue.listItems().some((item) => item.id === id)) {
        await applyWrite(() =>
          retryOnce(() => api.delete('/questions/{id}', { path: { id } })),
        );
        return 'deleted';
      }
      if (!(await queue.discard(id))) return 'pending';
      const questions = await content.restore(
        createMyQuestionsQuery(api, session.getOwnerId()),
      );
      return questions?.some(
        (other) => other.id === id && other.status !== 'withdrawn',
      )
        ? 'kept'
        : 'deleted';
    },
  };
}
