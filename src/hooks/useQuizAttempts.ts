import { useCallback, useMemo } from 'react';
import type { QuizResult } from '../domain/records/memberRecord';
import { saveQuizAttempt } from '../store/memberRecords/accessors';
import { useRecordCollection } from './useMemberRecords';
import { useServices } from './useServices';

export interface QuizAttempt extends QuizResult {
  id: string;
}

/** Newest first. A visitor's attempts are stored too, and join the account at sign-in. */
export function useQuizAttempts(): QuizAttempt[] {
  const collection = useRecordCollection('attempt');
  return useMemo(
    () =>
      Object.values(collection)
        .flatMap(({ key, value }) => (value ? [{ ...value, id: key }] : []))
        .sort(
          (first, second) =>
            Date.parse(second.takenAt) - Date.parse(first.takenAt),
        ),
    [collection],
  );
}

export function useSaveQuizAttempt(): (
  result: Pick<QuizResult, 'theme' | 'score'>,
) => void {
  const { memberRecords } = useServices();
  return useCallback(
    (result) => saveQuizAttempt(memberRecords, result),
    [memberRecords],
  );
}
