import { InfiniteQueryObserver } from '@tanstack/react-query';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  createNewsHandler,
  createNewsItem,
  createNewsItems,
} from '../../../dev/testing/factories/news';
import {
  createLatestNewsQuery,
  createNewsFeedQuery,
  refreshNews,
} from './newsQueries';

function createServicesWithNews(items) {
  return createTestServices({
    handlers: { 'GET /news': createNewsHandler(items) },
  }).services;
}

it('repeats no item when one is published between two pages', async () => {
  const items = createNewsItems(40);
  const { api, queryClient } = createServicesWithNews(items);
  const feed = new InfiniteQueryObserver(queryClient, createNewsFeedQuery(api));
  await feed.refetch();
  items.unshift(createNewsItem({ id: 'new' }));

  const { data } = await feed.fetchNextPage();

  expect(data.pages.flatMap((page) => page.items)).toEqual(items.slice(1));
});

it('applies corrections and archiving to the offline items', async () => {
  const items = createNewsItems(2);
  const { api, queryClient } = createServicesWithNews(items);
  const query = createLatestNewsQuery(api);
  await queryClient.fetchQuery(query);
  items.splice(0, 2, { ...items[1], title: 'Titre corrigé' });

  await refreshNews(queryClient);

  expect(queryClient.getQueryData(query.queryKey)).toEqual(items);
});
