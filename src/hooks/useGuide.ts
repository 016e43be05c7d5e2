import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createGuideQuery,
  type GuideItem,
} from '../services/queries/guideQueries';
import type { QueryState } from './QueryState';
import { useServices } from './useServices';

export function useGuide(): UseQueryResult<GuideItem[]> {
  return useQuery(createGuideQuery(useServices().api));
}

interface GuideItemState extends QueryState<GuideItem> {
  /** The list has loaded and does not hold the item. */
  isUnavailable: boolean;
}

export function useGuideItem(id: string): GuideItemState {
  const hasId = (item: GuideItem) => item.id === id;
  const { data, error, dataUpdatedAt, refetch, isFetching } = useQuery({
    ...createGuideQuery(useServices().api),
    // A link may name an item that is newer than the list.
    refetchOnMount: ({ state }) => state.data?.some(hasId) || 'always',
  });
  const item = data?.find(hasId);
  return {
    data: item,
    error,
    dataUpdatedAt,
    refetch,
    isUnavailable: data !== undefined && !item && !isFetching && !error,
  };
}
