import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useCachedImage } from '../hooks/useCachedImage';

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'onError'> {
  /** A media path from the API. */
  path: string;
}

/** Every image of the server is shown through this component, and is then available offline. */
export function RemoteImage({
  path,
  ...props
}: RemoteImageProps): ReactElement {
  const { uri, discard } = useCachedImage(path);
  return (
    <Image {...props} source={uri ? { uri } : undefined} onError={discard} />
  );
}
