import {
  advanceRound,
  answerQuestion,
  createQuizRound,
  getScore,
  getScoreLevel,
  listMistakes,
} from './quizRound';

const questionBank = Array.from({ length: 25 }, (_, index) => ({
  id: `question-${index}`,
  prompt: `Question ${index}`,
  options: ['correct', 'b', 'c', 'd'],
  correctIndex: 0,
  explanation: '',
}));

function createDescendingRandom() {
  let value = 1;
  return () => (value -= 0.001);
}

function playRound(correctCount: number) {
  let round = createQuizRound(questionBank);
  for (const [index, { correctIndex }] of round.questions.entries()) {
    const offset = index < correctCount ? 0 : 1;
    round = advanceRound(answerQuestion(round, (correctIndex + offset) % 4));
  }
  return round;
}

it('draws 10 distinct questions', () => {
  const { questions } = createQuizRound(questionBank);

  expect(questions).toHaveLength(10);
  expect(new Set(questions.map(({ id }) => id)).size).toBe(10);
});

it('draws from the whole bank in the order of the random source', () => {
  const { questions } = createQuizRound(questionBank, createDescendingRandom());

  expect(questions[0]?.id).toBe('question-24');
});

it('moves correctIndex with the shuffled option', () => {
  const { questions } = createQuizRound(questionBank, createDescendingRandom());

  expect(questions[0]).toMatchObject({
    options: ['d', 'c', 'b', 'correct'],
    correctIndex: 3,
  });
});

it('keeps the first answer to a question', () => {
  const round = answerQuestion(createQuizRound(questionBank), 2);

  expect(answerQuestion(round, 1).answers).toEqual([2]);
});

it('does not skip an unanswered question', () => {
  expect(advanceRound(createQuizRound(questionBank)).questionIndex).toBe(0);
});

it.each([0, 7, 10])('scores %i correct answers', (correctCount) => {
  expect(getScore(playRound(correctCount))).toBe(correctCount);
});

it('lists each mistake with the chosen option', () => {
  const round = playRound(9);

  expect(listMistakes(round)).toEqual([
    { question: round.questions[9], answerIndex: round.answers[9] },
  ]);
});

it.each([
  [10, 'perfect'],
  [7, 'high'],
  [5, 'medium'],
  [4, 'low'],
])('rates a score of %i as %s', (score, expectedLevel) => {
  expect(getScoreLevel(score)).toBe(expectedLevel);
});
