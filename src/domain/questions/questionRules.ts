import type { Schemas } from '../api/schemas';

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

export const MIN_QUESTION_LENGTH = 20;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_OPEN_QUESTION_COUNT = 3;

/** Counts as the server does: code points of the trimmed text, in NFC form, with one per line break. */
export function countQuestionCharacters(text: string): number {
  return [...text.normalize('NFC').replace(/\r\n?/g, '\n').trim()].length;
}
