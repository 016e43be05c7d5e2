import type { Schemas } from '../api/schemas';
import { shuffleItems, type RandomSource } from '../random/shuffle';

export const QUESTIONS_PER_ROUND = 10;

export type QuizQuestion = Schemas['QuizQuestion'];

export interface QuizRound {
  questions: QuizQuestion[];
  /** The option index chosen for each answered question, in question order. */
  answers: number[];
  /** Equals `questions.length` once the last feedback has been dismissed. */
  questionIndex: number;
}

export interface QuizMistake {
  question: QuizQuestion;
  answerIndex: number;
}

function shuffleOptions(
  question: QuizQuestion,
  random: RandomSource,
): QuizQuestion {
  const entries = shuffleItems([...question.options.entries()], random);
  return {
    ...question,
    options: entries.map(([, option]) => option),
    correctIndex: entries.findIndex(
      ([originalIndex]) => originalIndex === question.correctIndex,
    ),
  };
}

export function createQuizRound(
  questionBank: readonly QuizQuestion[],
  random: RandomSource = Math.random,
): QuizRound {
  const questions = shuffleItems(questionBank, random)
    .slice(0, QUESTIONS_PER_ROUND)
    .map((question) => shuffleOptions(question, random));
  return { questions, answers: [], questionIndex: 0 };
}

function isCurrentQuestionAnswered(round: QuizRound): boolean {
  return round.answers.length > round.questionIndex;
}

export function isFullyAnswered(round: QuizRound): boolean {
  return round.answers.length === round.questions.length;
}

/** The first answer to a question is final: a second one returns `round` itself. */
export function answerQuestion(
  round: QuizRound,
  optionIndex: number,
): QuizRound {
  if (isCurrentQuestionAnswered(round)) return round;
  return { ...round, answers: [...round.answers, optionIndex] };
}

/** An unanswered question cannot be skipped. */
export function advanceRound(round: QuizRound): QuizRound {
  if (!isCurrentQuestionAnswered(round)) return round;
  return { ...round, questionIndex: round.questionIndex + 1 };
}

export function listMistakes(round: QuizRound): QuizMistake[] {
  return round.questions.flatMap((question, index) => {
    const answerIndex = round.answers[index];
    return answerIndex === undefined || answerIndex === question.correctIndex
      ? []
      : [{ question, answerIndex }];
  });
}

export function getScore(round: QuizRound): number {
  return round.answers.length - listMistakes(round).length;
}

export function getScoreLevel(
  score: number,
): 'perfect' | 'high' | 'medium' | 'low' {
  if (score === QUESTIONS_PER_ROUND) return 'perfect';
  if (score >= 7) return 'high';
  return score >= 5 ? 'medium' : 'low';
}

export function getBestScore(
  attempts: readonly { theme: string; score: number }[],
  themeId: string,
): number | undefined {
  const scores = attempts
    .filter(({ theme }) => theme === themeId)
    .map(({ score }) => score);
  return scores.length > 0 ? Math.max(...scores) : undefined;
}
