import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import {
  getOccasionProgress,
  type OccasionProgress,
} from '../domain/invocations/invocationProgress';
import {
  INVOCATION_TARGETS,
  type InvocationKey,
  type InvocationTarget,
} from '../domain/invocations/invocationTargets';
import { getDeviceDate } from '../domain/time/getDeviceDate';
import {
  createOccasionsQuery,
  type Invocation,
  type Occasion,
} from '../services/queries/invocationQueries';
import {
  getInvocationCounts,
  type InvocationState,
} from '../store/invocationStore';
import { useClockValue } from './useClockValue';
import { useServices } from './useServices';

export function useOccasions(): UseQueryResult<Occasion[]> {
  return useQuery(createOccasionsQuery(useServices().api));
}

export function useInvocationState<Value>(
  select: (state: InvocationState) => Value,
): Value {
  return useStore(useServices().invocationStore, select);
}

/** Returns a function that gives today's progress through an occasion. */
export function useOccasionProgress(): (
  occasion: Occasion,
) => OccasionProgress {
  const date = useClockValue(getDeviceDate);
  const state = useInvocationState((current) => current);
  return ({ id, invocations }) =>
    getOccasionProgress(invocations, getInvocationCounts(state, id, date));
}

interface KeyedInvocation {
  /** The parameters of the `Occasion` and `InvocationSession` routes. */
  params: InvocationTarget;
  occasion: Occasion;
  /** The invocation that the key names, or the occasion's first. */
  invocation: Invocation;
  progress: OccasionProgress;
}

/** Undefined until the invocations have loaded, and when an editor has deleted the item. */
export function useKeyedInvocation(
  key: InvocationKey,
): KeyedInvocation | undefined {
  const params: InvocationTarget = INVOCATION_TARGETS[key];
  const getProgress = useOccasionProgress();
  const occasion = useOccasions().data?.find(({ id }) => id === params.id);
  const invocation = occasion?.invocations.find(
    ({ id }) => id === (params.invocationId ?? id),
  );
  if (!occasion || !invocation) return undefined;
  return { params, occasion, invocation, progress: getProgress(occasion) };
}
