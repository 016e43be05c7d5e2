import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createGuideQuery,
  type GuideItem,
} from '../services/queries/guideQueries';
import type { QueryState } from './QueryState';
import { useIsConfirmedMissing } from './useIsConfirmedMissing';
import { useServices } from './useServices';

export function useGuide(): UseQueryResult<GuideItem[]> {
  return useQuery(createGuideQuery(useServices().api));
}

interface GuideItemState extends QueryState<GuideItem> {
  /** The list has loaded and does not hold the item. */
  isUnavailable: boolean;
}

export function useGuideItem(id: string): GuideItemState {
  const query = useGuide();
  const { error, dataUpdatedAt, refetch } = query;
  const item = query.data?.find((candidate) => candidate.id === id);
  const isUnavailable = useIsConfirmedMissing(query, item);
  return { data: item, error, dataUpdatedAt, refetch, isUnavailable };
}
