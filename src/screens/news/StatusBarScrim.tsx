import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme';

/** Keeps the white status bar legible over a light picture. */
export function StatusBarScrim({ height }: { height: number }): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg width="100%" height={height} style={styles.scrim}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.text} stopOpacity={0.6} />
          <Stop offset="1" stopColor={colors.text} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', top: 0 } });
