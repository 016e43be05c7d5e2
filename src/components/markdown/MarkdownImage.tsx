import { useState, type ReactElement } from 'react';
import { StyleSheet, type ImageLoadEvent } from 'react-native';
import { colors, radii } from '../../theme';
import { RemoteImage } from '../RemoteImage';

interface MarkdownImageProps {
  path: string;
  description: string;
}

export function MarkdownImage({
  path,
  description,
}: MarkdownImageProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(3 / 2);

  function updateAspectRatio({ nativeEvent }: ImageLoadEvent): void {
    const { source } = nativeEvent as Partial<typeof nativeEvent>;
    if (source) setAspectRatio(source.width / source.height);
  }

  return (
    <RemoteImage
      path={path}
      alt={description}
      resizeMode="contain"
      onLoad={updateAspectRatio}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    borderRadius: radii.cover,
    backgroundColor: colors.surfaceMuted,
  },
});
