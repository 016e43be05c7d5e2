import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { mergePages } from '../domain/news/mergePages';
import { getAnswerFields } from '../domain/search/searchFields';
import { searchItems } from '../domain/search/searchItems';
import { isWithdrawnError } from '../services/api/ApiError';
import {
  createAnswerListQuery,
  createAnswerQuery,
  createLatestAnswersQuery,
  PUBLIC_ANSWERS_KEY,
  type AnswerFilter,
  type PublicAnswer,
} from '../services/queries/questionQueries';
import type { QueryState } from './QueryState';
import { useServices } from './useServices';

interface PublicAnswerList extends QueryState<PublicAnswer[]> {
  isLoadingMore: boolean;
  loadMore: () => void;
}

function filterAnswers(
  answers: PublicAnswer[],
  { topic, searchText }: AnswerFilter,
): PublicAnswer[] {
  return searchItems(
    answers.filter((answer) => !topic || answer.topic === topic),
    getAnswerFields,
    searchText,
  );
}

/** The paged results. When the server is unreachable, the stored first page is searched instead. */
export function usePublicAnswers({
  topic,
  searchText,
}: AnswerFilter): PublicAnswerList {
  const { api } = useServices();
  const latest = useQuery(createLatestAnswersQuery(api));
  const list = useInfiniteQuery({
    ...createAnswerListQuery(api, { topic, searchText }),
    placeholderData: keepPreviousData,
  });

  const data = useMemo(() => {
    if (list.data) return mergePages(list.data.pages);
    const isUnfiltered = !topic && !searchText;
    if (!latest.data || !(list.isError || isUnfiltered)) return undefined;
    return filterAnswers(latest.data, { topic, searchText });
  }, [latest.data, list.data, list.isError, searchText, topic]);

  return {
    data,
    error: latest.isPending ? null : list.error,
    dataUpdatedAt: list.dataUpdatedAt || latest.dataUpdatedAt,
    refetch: () => Promise.all([list.refetch(), latest.refetch()]),
    isLoadingMore: list.isFetchingNextPage,
    loadMore() {
      if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
    },
  };
}

function findListedAnswer(
  queryClient: QueryClient,
  id: string,
): PublicAnswer | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: PublicAnswer[] }>>({
      queryKey: ['questions', PUBLIC_ANSWERS_KEY, 'list'],
    })
    .flatMap(([, data]) => mergePages(data?.pages ?? []))
    .find((answer) => answer.id === id);
}

export function usePublicAnswer(
  id: string,
): QueryState<PublicAnswer> & { isUnavailable: boolean } {
  const { api, queryClient } = useServices();
  const latest = useQuery(createLatestAnswersQuery(api));
  const query = useQuery(createAnswerQuery(api, id));
  return {
    data:
      query.data ??
      findListedAnswer(queryClient, id) ??
      latest.data?.find((answer) => answer.id === id),
    error: latest.isPending ? null : query.error,
    dataUpdatedAt: query.dataUpdatedAt || latest.dataUpdatedAt,
    refetch: query.refetch,
    isUnavailable: isWithdrawnError(query.error),
  };
}
