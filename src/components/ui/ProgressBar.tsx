import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  ratio,
  color = 'primary',
  trackColor = 'border',
  height = 4,
}: ProgressBarProps): ReactElement {
  const percent = Math.min(1, Math.max(0, ratio)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
