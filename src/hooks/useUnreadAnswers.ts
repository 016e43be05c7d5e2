import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getAnswerDigest } from '../domain/questions/questionRules';
import { createMyQuestionsQuery } from '../services/queries/questionQueries';
import { getOwnerId } from '../store/sessionStore';
import { useRecordCollection } from './useMemberRecords';
import type { MyQuestion } from './useMyQuestions';
import { useServices } from './useServices';

/** The ids of the member's questions whose answer or refusal was opened on no device. */
export function useUnreadAnswerIds(): string[] {
  const { api, session } = useServices();
  const ownerId = useStore(session.store, getOwnerId);
  const reads = useRecordCollection('answerRead');
  // The content sync loads the list, and only for a member.
  const { data = [] } = useQuery({
    ...createMyQuestionsQuery(api, ownerId),
    enabled: false,
  });
  return data
    .filter((question) => {
      const digest = getAnswerDigest(question);
      return digest !== null && digest !== reads[question.id]?.value?.digest;
    })
    .map(({ id }) => id);
}

/** Marks the answer as read while `isShown`. */
export function useMarkAnswerRead(
  question: MyQuestion,
  isShown: boolean,
): void {
  const { memberRecords } = useServices();
  const { id, outboxStatus } = question;
  const digest = outboxStatus ? null : getAnswerDigest(question);
  useEffect(() => {
    const readDigest =
      memberRecords.getCollection('answerRead')[id]?.value?.digest;
    if (isShown && digest && digest !== readDigest)
      memberRecords.writeRecord('answerRead', id, { digest });
  }, [memberRecords, id, digest, isShown]);
}
