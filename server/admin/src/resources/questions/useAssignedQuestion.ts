import { useRef, useState } from 'react';
import { normalizeText } from '../../../../src/http/normalizeText';
import { api, readData } from '../../api/client';
import { getErrorCode } from '../../api/errors';
import type { AssignedQuestion } from './labels';

export interface AnswerValues {
  answer: string;
  publishedAnswer: string;
}

export function fetchAssignedQuestion(id: string): Promise<AssignedQuestion> {
  return readData(
    api.GET('/staff/assigned-questions/{id}', { params: { path: { id } } }),
  );
}

export function toAnswerValues({
  answer,
  draft,
  publishedAnswer,
}: AssignedQuestion): AnswerValues {
  return {
    answer: answer ?? draft ?? '',
    publishedAnswer: publishedAnswer ?? '',
  };
}

interface AssignedQuestionState {
  /** The stored version that this window's text is based on. */
  question: AssignedQuestion;
  /** The stored version, once a write has found it to be another one. */
  conflictingQuestion: AssignedQuestion | null;
  saveDraft(draft: string): Promise<void>;
  sendAnswer(values: AnswerValues): Promise<void>;
  rebase(question: AssignedQuestion): void;
}

/** The caller runs one write at a time. */
export function useAssignedQuestion(
  initialQuestion: AssignedQuestion,
): AssignedQuestionState {
  const [question, setQuestion] = useState(initialQuestion);
  const [conflictingQuestion, setConflictingQuestion] =
    useState<AssignedQuestion | null>(null);
  // A queued write starts before the render that follows the previous one.
  const baseRef = useRef(initialQuestion);
  const unconfirmedDraftsRef = useRef(new Set<string>());
  const params = { path: { id: question.id } };

  function rebase(storedQuestion: AssignedQuestion): void {
    baseRef.current = storedQuestion;
    unconfirmedDraftsRef.current.clear();
    setQuestion(storedQuestion);
    setConflictingQuestion(null);
  }

  async function writeQuestion(
    send: (base: AssignedQuestion) => Promise<{ data?: AssignedQuestion }>,
  ): Promise<void> {
    try {
      rebase(await readData(send(baseRef.current)));
    } catch (error) {
      if (getErrorCode(error) !== 'version_conflict') throw error;
      const latest = await fetchAssignedQuestion(question.id);
      // This window wrote that draft, and the response was lost.
      if (latest.draft && unconfirmedDraftsRef.current.has(latest.draft)) {
        rebase(await readData(send(latest)));
        return;
      }
      setConflictingQuestion(latest);
      throw error;
    }
  }

  return {
    question,
    conflictingQuestion,
    rebase,
    saveDraft(draft) {
      unconfirmedDraftsRef.current.add(normalizeText(draft));
      return writeQuestion((base) =>
        api.PUT('/staff/assigned-questions/{id}/draft', {
          params,
          body: { draft, previousDraft: base.draft },
        }),
      );
    },
    sendAnswer: ({ answer, publishedAnswer }) =>
      writeQuestion(({ draft, version }) =>
        api.PUT('/staff/assigned-questions/{id}/answer', {
          params,
          body: {
            answer,
            publishedAnswer: publishedAnswer.trim() || undefined,
            previousDraft: draft,
            version,
          },
        }),
      ),
  };
}
