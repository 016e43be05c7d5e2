import { selectHomeItems } from '../../domain/news/newsOrder';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import type { CoreServices } from '../createCoreServices';
import type { ImageCache } from '../images/createImageCache';
import { createImageQuery } from '../queries/imageQueries';
import { createLatestNewsQuery } from '../queries/newsQueries';

/** Stores the thumbnail of each stored item and the large cover of Home's, so that an article has its cover offline. */
export function setUpCoverPrefetch(
  { api, content, queryClient }: CoreServices,
  imageCache: ImageCache,
): void {
  async function prefetchCovers(): Promise<void> {
    const items =
      queryClient.getQueryData(createLatestNewsQuery(api).queryKey) ?? [];
    const paths = [
      ...selectHomeItems(items, getDeviceDate(new Date())).map(
        ({ imageUrl }) => imageUrl,
      ),
      ...items.map(({ thumbnailUrl }) => thumbnailUrl),
    ];
    for (const path of paths) {
      if (path)
        await queryClient.prefetchQuery(createImageQuery(imageCache, path));
    }
  }

  content.onRevalidated(() => void prefetchCovers());
}
