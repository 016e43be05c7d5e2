import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from './RemoteImage';
import { useIsFirstRender } from './ui';

/** The child of a `Cover`, whose artwork shows until the image has loaded. It starts to load after the first frame. */
export function CoverImage({ path }: { path: string }): ReactElement | null {
  if (useIsFirstRender()) return null;
  // Without the key, a recycled row would show its previous image while the next one loads.
  return <RemoteImage key={path} path={path} style={StyleSheet.absoluteFill} />;
}
