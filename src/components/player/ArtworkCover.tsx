import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Artwork } from '../../domain/player/track';
import { RemoteImage } from '../RemoteImage';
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
      {imageUrl ? (
        <RemoteImage
          aria-hidden
          path={imageUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Cover>
  );
}
