import { queryOptions } from '@tanstack/react-query';
import type { ImageCache } from '../images/createImageCache';

/** A query, so that an image is downloaded once and a failure is retried on reconnection. */
export function createImageQuery(imageCache: ImageCache, path: string) {
  return queryOptions({
    queryKey: ['image', path],
    queryFn: () => imageCache.loadUri(path),
    initialData: () => imageCache.findUri(path),
    staleTime: Infinity,
  });
}
