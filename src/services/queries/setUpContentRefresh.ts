import { focusManager } from '@tanstack/react-query';
import type { CoreServices } from '../createCoreServices';
import { refreshNews } from './newsQueries';
import { prefetchOfflineContent } from './prefetchOfflineContent';

const NEWS_REFRESH_INTERVAL_MS = 5 * 60_000;

export function setUpContentRefresh({
  api,
  lifecycle,
  queryClient,
}: CoreServices): void {
  lifecycle.addRefreshTask(async (trigger) => {
    // Changes that were announced while the app was not listening are not announced again.
    if (trigger !== 'launch') await refreshNews(queryClient);
    await prefetchOfflineContent(queryClient, api);
  });
  lifecycle.addForegroundService(() => {
    const timer = setInterval(() => {
      if (focusManager.isFocused()) void refreshNews(queryClient);
    }, NEWS_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  });
}
