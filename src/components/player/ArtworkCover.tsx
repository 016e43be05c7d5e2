import type { ComponentProps, ReactElement } from 'react';
import type { Artwork } from '../../domain/player/track';
import { CoverImage } from '../CoverImage';
import { Cover, type IconName } from '../ui';

interface ArtworkCoverProps extends Pick<
  ComponentProps<typeof Cover>,
  'height' | 'width' | 'radius'
> {
  artwork: Artwork;
}

/** The generated cover, which shows until the image, if there is one, has loaded over it. */
export function ArtworkCover({
  artwork: { tint, icon = 'headphones', arabicWord, imageUrl },
  ...sizeProps
}: ArtworkCoverProps): ReactElement {
  return (
    <Cover
      tint={tint}
      icon={icon as IconName}
      arabicWord={arabicWord ?? undefined}
      {...sizeProps}
    >
      {imageUrl ? <CoverImage path={imageUrl} /> : null}
    </Cover>
  );
}
