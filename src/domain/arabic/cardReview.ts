import { shuffleItems, type RandomSource } from '../random/shuffle';

export type CardGrade = 'known' | 'missed';

export interface ReviewCard<Word> {
  word: Word;
  grade?: CardGrade;
}

export interface CardReview<Word> {
  /** The cards of the current round. Empty once every word is known. */
  cards: ReviewCard<Word>[];
  cardIndex: number;
  /** Starts at 1. Each later round holds the cards missed in the previous one. */
  roundNumber: number;
  wordCount: number;
  /** The words missed in the first round. */
  missedWords: Word[];
}

export function createCardReview<Word>(
  words: readonly Word[],
  random: RandomSource = Math.random,
): CardReview<Word> {
  return {
    cards: shuffleItems(words, random).map((word) => ({ word })),
    cardIndex: 0,
    roundNumber: 1,
    wordCount: words.length,
    missedWords: [],
  };
}

function startNextRound<Word>(review: CardReview<Word>): CardReview<Word> {
  const missedWords = review.cards
    .filter(({ grade }) => grade === 'missed')
    .map(({ word }) => word);
  return {
    ...review,
    cards: missedWords.map((word) => ({ word })),
    cardIndex: 0,
    roundNumber: review.roundNumber + 1,
    missedWords: review.roundNumber === 1 ? missedWords : review.missedWords,
  };
}

/** Grades the visible card, then moves to the next ungraded one, wrapping to those skipped by a swipe. */
export function gradeCard<Word>(
  review: CardReview<Word>,
  grade: CardGrade,
): CardReview<Word> {
  const cards = review.cards.map((card, index) =>
    index === review.cardIndex ? { ...card, grade } : card,
  );
  const ungradedIndexes = cards.flatMap((card, index) =>
    card.grade ? [] : [index],
  );
  const cardIndex =
    ungradedIndexes.find((index) => index > review.cardIndex) ??
    ungradedIndexes[0];
  return cardIndex === undefined
    ? startNextRound({ ...review, cards })
    : { ...review, cards, cardIndex };
}

export function countKnownWords(review: CardReview<unknown>): number {
  const remainingCards = review.cards.filter(({ grade }) => grade !== 'known');
  return review.wordCount - remainingCards.length;
}
