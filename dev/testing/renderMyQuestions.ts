import { act } from '@testing-library/react-native';
import type { Question } from '../../src/services/queries/questionQueries';
import type { QuestionPayload } from '../../src/services/questions/createQuestionService';
import type { TestServices } from './createTestServices';
import { createQuestionHandlers } from './factories/questions';
import { signInMember } from './members';
import { renderApp, type RenderOptions } from './renderApp';

export const QUESTION_TEXT = 'Le jeûne est-il rompu par un oubli ?';

export const QUESTION_PAYLOAD: QuestionPayload = {
  topic: 'fasting',
  text: QUESTION_TEXT,
  isPublic: false,
};

export async function advanceTimers(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(300));
}

export async function renderMyQuestions(
  questions: Question[] = [],
  options?: RenderOptions,
): Promise<TestServices> {
  const testServices = await renderApp({
    screen: 'Questions',
    params: { tab: 'mine' },
    handlers: createQuestionHandlers(questions),
    arrange: signInMember,
    ...options,
  });
  await advanceTimers();
  return testServices;
}

export async function enqueueQuestion(
  { services }: TestServices,
  id = 'queued-1',
): Promise<void> {
  await act(() => services.questions.queue.enqueue(id, QUESTION_PAYLOAD));
  await advanceTimers();
}
