import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from './RemoteImage';

/** The child of a `Cover`, whose artwork shows until the image has loaded. */
export function CoverImage({ path }: { path: string }): ReactElement {
  // Without the key, a recycled row would show its previous image while the next one loads.
  return <RemoteImage key={path} path={path} style={StyleSheet.absoluteFill} />;
}
