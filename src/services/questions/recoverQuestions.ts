import type { Schemas } from '../../domain/api/schemas';
import { isOpenQuestion } from '../../domain/questions/questionRules';
import { isRefusal } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';

type Question = Schemas['Question'];

async function recoverMissingQuestion(
  api: ApiClient,
  held: Question,
): Promise<Question[]> {
  const { id, topic, text, isPublic, status } = held;
  if (status === 'withdrawn') return [];
  // Only a scholar can write an answer, so a lost one stays on the device alone.
  if (!isOpenQuestion(held)) return [{ ...held, isPublic: false }];
  try {
    return [
      await api.post('/questions', { body: { id, topic, text, isPublic } }),
    ];
  } catch (error) {
    // Above the limit of open questions, it is sent when the list next changes.
    if (isRefusal(error)) return [held];
    throw error;
  }
}

async function recoverListedQuestion(
  api: ApiClient,
  held: Question,
  listed: Question,
): Promise<Question> {
  const path = { id: held.id };
  if (held.status === 'withdrawn' && listed.status === 'pending') {
    return api.delete('/questions/{id}', { path });
  }
  const question =
    listed.isPublic && !held.isPublic
      ? await api.delete('/questions/{id}/consent', { path })
      : listed;
  return held.status === 'answered' && isOpenQuestion(question)
    ? { ...held, isPublic: question.isPublic }
    : question;
}

/**
 * Repeats what a restore undid, and returns the resulting list. A question is never removed from
 * the list, and a withdrawal and a revocation are final, so any such difference is a loss.
 */
export async function recoverQuestions(
  api: ApiClient,
  held: Question[],
  listed: Question[],
): Promise<Question[]> {
  const questions: Question[] = [];
  for (const question of listed) {
    const copy = held.find(({ id }) => id === question.id);
    questions.push(
      copy ? await recoverListedQuestion(api, copy, question) : question,
    );
  }
  const missing: Question[] = [];
  for (const copy of held) {
    if (listed.some(({ id }) => id === copy.id)) continue;
    missing.push(...(await recoverMissingQuestion(api, copy)));
  }
  return [...missing, ...questions];
}
