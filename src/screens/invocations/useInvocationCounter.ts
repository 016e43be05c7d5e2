import {
  getOccasionProgress,
  type InvocationCounts,
  type OccasionProgress,
} from '../../domain/invocations/invocationProgress';
import type { IsoDate } from '../../domain/time/isoDate';
import { useInvocationState } from '../../hooks/useInvocations';
import { useServices } from '../../hooks/useServices';
import type { Occasion } from '../../services/queries/invocationQueries';
import {
  getInvocationCounts,
  setInvocationCounts,
} from '../../store/invocationStore';

export interface InvocationCounter {
  counts: InvocationCounts;
  progress: OccasionProgress;
  /** Counts one repetition, and returns the occasion's new counts. */
  increment: (invocationId: string) => InvocationCounts;
  resetInvocation: (invocationId: string) => void;
  resetOccasion: () => void;
}

/** The counts of `occasion` on `date`, which the list and the session share. */
export function useInvocationCounter(
  { id, invocations }: Occasion,
  date: IsoDate,
): InvocationCounter {
  const store = useServices().invocationStore;
  const counts = useInvocationState((state) =>
    getInvocationCounts(state, id, date),
  );

  function saveCounts(nextCounts: InvocationCounts): InvocationCounts {
    const { isFinished } = getOccasionProgress(invocations, nextCounts);
    setInvocationCounts(store, id, { date, counts: nextCounts, isFinished });
    return nextCounts;
  }

  return {
    counts,
    progress: getOccasionProgress(invocations, counts),
    increment(invocationId) {
      // Read from the store, since two rapid taps can precede a render.
      const current = getInvocationCounts(store.getState(), id, date);
      const count = (current[invocationId] ?? 0) + 1;
      return saveCounts({ ...current, [invocationId]: count });
    },
    resetInvocation: (invocationId) =>
      saveCounts({ ...counts, [invocationId]: 0 }),
    resetOccasion: () => saveCounts({}),
  };
}
