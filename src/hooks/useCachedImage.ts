import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createImageQuery } from '../services/queries/imageQueries';
import { useServices } from './useServices';

interface CachedImage {
  /** The stored file, or the server's URL if it could not be stored. Undefined while it loads. */
  uri: string | undefined;
  hasFailed: boolean;
  /** Drops a stored file that cannot be decoded. */
  discard: () => void;
}

export function useCachedImage(path: string): CachedImage {
  const { api, imageCache, queryClient, reportError } = useServices();
  const query = createImageQuery(imageCache, path);
  const { data: uri, isError } = useQuery(query);
  const remoteUrl = api.resolveUrl(path);
  return {
    uri: isError ? remoteUrl : uri,
    hasFailed: isError,
    discard() {
      if (isError) return;
      queryClient.setQueryData(query.queryKey, remoteUrl);
      imageCache.remove(path).catch(reportError);
    },
  };
}

/** Stores the images at `paths` before they are shown. `paths` must be memoized. */
export function usePrefetchImages(paths: string[]): void {
  const { imageCache, queryClient } = useServices();
  useEffect(() => {
    for (const path of paths) {
      void queryClient.prefetchQuery(createImageQuery(imageCache, path));
    }
  }, [imageCache, paths, queryClient]);
}
