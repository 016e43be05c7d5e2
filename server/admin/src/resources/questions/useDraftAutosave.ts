import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../../api/client';
import type { AssignedQuestion } from './labels';

const AUTOSAVE_DELAY_MS = 1500;

interface DraftAutosave {
  isSaved: boolean;
  error: Error | null;
  save: () => void;
}

/** Saves `text` as the draft of `question` after each pause in typing, while `isEnabled`. */
export function useDraftAutosave(
  { id, draft }: AssignedQuestion,
  text: string,
  isEnabled: boolean,
): DraftAutosave {
  const [savedText, setSavedText] = useState(draft ?? '');
  const { mutate, error } = useMutation({
    // A scope runs the saves in order, so that an old text never overwrites a newer one.
    scope: { id },
    mutationFn: (value: string) =>
      api.PUT('/staff/assigned-questions/{id}/draft', {
        params: { path: { id } },
        body: { draft: value },
      }),
    onSuccess: (_question, value) => setSavedText(value),
  });
  const isSaved = text === savedText;

  useEffect(() => {
    if (!isEnabled || isSaved) return;
    const timer = setTimeout(() => mutate(text), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, isSaved, mutate, text]);

  return { isSaved, error, save: () => mutate(text) };
}
