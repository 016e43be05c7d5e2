import type { Schemas } from '../api/schemas';

type CountedInvocation = Pick<Schemas['Invocation'], 'id' | 'repeatCount'>;

/** How many times each invocation was said, by its id. */
export type InvocationCounts = Record<string, number>;

export interface OccasionProgress {
  doneCount: number;
  totalCount: number;
  isFinished: boolean;
}

export function isInvocationDone(
  { id, repeatCount }: CountedInvocation,
  counts: InvocationCounts,
): boolean {
  return (counts[id] ?? 0) >= repeatCount;
}

export function getOccasionProgress(
  invocations: CountedInvocation[],
  counts: InvocationCounts,
): OccasionProgress {
  const totalCount = invocations.length;
  const doneCount = invocations.filter((invocation) =>
    isInvocationDone(invocation, counts),
  ).length;
  return { doneCount, totalCount, isFinished: doneCount === totalCount };
}

/** The first unfinished invocation from `startIndex`, wrapping around. Undefined when all are done. */
export function findPendingInvocation<Invocation extends CountedInvocation>(
  invocations: Invocation[],
  counts: InvocationCounts,
  startIndex = 0,
): Invocation | undefined {
  return [
    ...invocations.slice(startIndex),
    ...invocations.slice(0, startIndex),
  ].find((invocation) => !isInvocationDone(invocation, counts));
}
