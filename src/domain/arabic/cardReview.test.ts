import {
  countKnownWords,
  createCardReview,
  gradeCard,
  type CardGrade,
} from './cardReview';

function gradeCards(...grades: CardGrade[]) {
  return grades.reduce(
    gradeCard,
    createCardReview(['a', 'b', 'c'], () => 0),
  );
}

it('moves to the next card after a grade', () => {
  expect(gradeCards('known').cardIndex).toBe(1);
});

it('brings missed cards back in the next round', () => {
  expect(gradeCards('missed', 'known', 'missed')).toMatchObject({
    cards: [{ word: 'a' }, { word: 'c' }],
    cardIndex: 0,
    roundNumber: 2,
  });
});

it('repeats a card until it is known', () => {
  const review = gradeCards('missed', 'known', 'known', 'missed');

  expect(review.cards).toEqual([{ word: 'a' }]);
});

it('ends with the words missed in the first round', () => {
  const review = gradeCards('missed', 'known', 'known', 'known');

  expect(review).toMatchObject({ cards: [], missedWords: ['a'] });
});

it('returns to a card skipped by a swipe', () => {
  const review = gradeCard({ ...gradeCards(), cardIndex: 2 }, 'known');

  expect(review).toMatchObject({ cardIndex: 0, roundNumber: 1 });
});

it('counts known words across rounds', () => {
  const review = gradeCards('missed', 'known', 'missed', 'known');

  expect(countKnownWords(review)).toBe(2);
});
