import type { ReactElement } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useServices } from '../hooks/useServices';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  /** A media path from the API. */
  path: string;
}

/** Every image of the server is shown through this component. */
export function RemoteImage({
  path,
  ...props
}: RemoteImageProps): ReactElement {
  const { api } = useServices();
  return <Image {...props} source={{ uri: api.resolveUrl(path) }} />;
}
