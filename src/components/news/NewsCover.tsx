import type { ReactElement } from 'react';
import type { NewsItem } from '../../services/queries/newsQueries';
import { CoverImage } from '../CoverImage';
import { Cover } from '../ui';
import { CATEGORY_ARTWORK } from './categoryArtwork';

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
  const imagePath = isBanner ? item.imageUrl : item.thumbnailUrl;
  return (
    <Cover
      {...CATEGORY_ARTWORK[item.category]}
      {...(isBanner && { width: '100%', radius: 0 })}
      height={height}
    >
      {imagePath && <CoverImage path={imagePath} />}
    </Cover>
  );
}
