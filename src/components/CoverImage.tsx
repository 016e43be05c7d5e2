import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from './RemoteImage';
import { AfterFirstFrame } from './ui';

/** The child of a `Cover`, whose artwork shows until the image has loaded. It starts to load after the first frame. */
export function CoverImage({ path }: { path: string }): ReactElement {
  return (
    <AfterFirstFrame>
      {/* Without the key, a recycled row would show its previous image while the next one loads. */}
      <RemoteImage key={path} path={path} style={StyleSheet.absoluteFill} />
    </AfterFirstFrame>
  );
}
