import {
  findPendingInvocation,
  getOccasionProgress,
} from './invocationProgress';

const invocations = [
  { id: 'first', repeatCount: 1 },
  { id: 'second', repeatCount: 3 },
  { id: 'third', repeatCount: 1 },
];

it('counts an invocation as done at its repeat count', () => {
  expect(getOccasionProgress(invocations, { first: 1, second: 2 })).toEqual({
    doneCount: 1,
    totalCount: 3,
    isFinished: false,
  });
});

it('ignores the count of a removed invocation', () => {
  expect(getOccasionProgress(invocations, { removed: 1 }).doneCount).toBe(0);
});

it.each([
  [{}, 0, 'first'],
  [{ first: 1 }, 0, 'second'],
  [{ second: 3 }, 1, 'third'],
  [{ third: 1 }, 2, 'first'],
  [{ first: 1, second: 3, third: 1 }, 1, undefined],
])('with counts %j, from index %i, finds %s pending', (counts, index, id) => {
  expect(findPendingInvocation(invocations, counts, index)?.id).toBe(id);
});
