import { useQuery } from '@tanstack/react-query';
import {
  createMyQuestionsQuery,
  type Question,
} from '../services/queries/questionQueries';
import type { QuestionPayload } from '../services/questions/createQuestionService';
import type { QueryState } from './QueryState';
import {
  useOutboxEntries,
  type OutboxEntry,
  type OutboxStatus,
} from './useOutboxEntries';
import { useServices } from './useServices';

export interface MyQuestion extends Omit<Question, 'userId'> {
  /** Set while the question is in the outbox. `rejectionReason` is then the server's message. */
  outboxStatus?: OutboxStatus;
  failureMessage?: string;
}

function toMyQuestion(entry: OutboxEntry<QuestionPayload>): MyQuestion {
  return {
    ...entry.payload,
    id: entry.id,
    createdAt: entry.createdAt,
    status: entry.status === 'rejected' ? 'rejected' : 'pending',
    outboxStatus: entry.status,
    failureMessage: entry.failureMessage,
    rejectionReason: entry.rejection?.message ?? null,
    answer: null,
    answeredAt: null,
    scholarTitle: null,
  };
}

/** The member's unsent questions, then the sent ones. A question whose response was lost appears once. */
export function useMyQuestions(
  userId: string,
): QueryState<MyQuestion[]> & { isFetching: boolean } {
  const { api, questions } = useServices();
  const { data, error, dataUpdatedAt, isFetching, refetch } = useQuery({
    ...createMyQuestionsQuery(api, userId),
    // No push message announces an assignment.
    refetchOnMount: 'always',
  });
  const unsent = useOutboxEntries(questions.queue)
    .filter((entry) => !data?.some(({ id }) => id === entry.id))
    .map(toMyQuestion);
  return {
    data: unsent.length > 0 ? [...unsent, ...(data ?? [])] : data,
    error,
    dataUpdatedAt,
    isFetching,
    refetch: () => Promise.all([questions.queue.retry(), refetch()]),
  };
}
