import type { ReactElement } from 'react';
import { CATEGORY_ARTWORK } from '../../domain/news/categoryArtwork';
import type { NewsItem } from '../../services/queries/newsQueries';
import { CoverImage } from '../CoverImage';
import { Cover } from '../ui';

interface NewsCoverProps {
  item: NewsItem;
  height: number;
  /** Fills the width and uses the large image. */
  isBanner?: boolean;
}

/** The item's image over its category's artwork, which shows until the image has loaded. */
export function NewsCover({
  item,
  height,
  isBanner = false,
}: NewsCoverProps): ReactElement {
  return (
    <Cover
      {...CATEGORY_ARTWORK[item.category]}
      {...(isBanner && { width: '100%', radius: 0 })}
      height={height}
    >
      {/* The thumbnail stays in view offline, when only it is stored. */}
      {item.thumbnailUrl && <CoverImage path={item.thumbnailUrl} />}
      {isBanner && item.imageUrl && <CoverImage path={item.imageUrl} />}
    </Cover>
  );
}
