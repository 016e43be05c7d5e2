import type { Schemas } from '../api/schemas';
import { hashText } from '../text/hashText';

export type QuestionTopic = Schemas['QuestionTopic'];

/** In display order. */
export const QUESTION_TOPICS: readonly QuestionTopic[] = [
  'belief',
  'prayer',
  'fasting',
  'family',
  'finance',
  'other',
];

/** Counts as the server does: code points of the trimmed text, in NFC form, with one per line break. */
export function countQuestionCharacters(text: string): number {
  return [...text.normalize('NFC').replace(/\r\n?/g, '\n').trim()].length;
}

export function isOpenQuestion({
  status,
}: Pick<Schemas['Question'], 'status'>): boolean {
  return status === 'pending' || status === 'assigned';
}

/** Identifies the answer or the refusal, so that a correction is unread again. Null while there is neither. */
export function getAnswerDigest({
  answer,
  rejectionReason,
}: Pick<Schemas['Question'], 'answer' | 'rejectionReason'>): string | null {
  const text = answer ?? rejectionReason;
  return text === null ? null : String(hashText(text));
}
