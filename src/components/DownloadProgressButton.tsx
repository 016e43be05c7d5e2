import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { DownloadRequest } from '../domain/downloads/download';
import { useDownloadProgress } from '../hooks/useDownloads';
import { colors, MIN_TOUCH_SIZE } from '../theme';
import { Touchable } from './ui';

const RING_SIZE = 26;
const RING_WIDTH = 2.5;
const STOP_MARK_SIZE = 8;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};

interface DownloadProgressButtonProps {
  requests: DownloadRequest[];
  label: string;
  isOnDark: boolean;
  onPress: () => void;
}

/** A progress ring around a stop mark. */
export function DownloadProgressButton({
  requests,
  label,
  isOnDark,
  onPress,
}: DownloadProgressButtonProps): ReactElement {
  const percent = useDownloadProgress(requests);
  const color = isOnDark ? colors.gold : colors.primary;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...RING} stroke={color} strokeOpacity={0.22} />
        <Circle
          {...RING}
          stroke={color}
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
        <Rect
          x={CENTER - STOP_MARK_SIZE / 2}
          y={CENTER - STOP_MARK_SIZE / 2}
          width={STOP_MARK_SIZE}
          height={STOP_MARK_SIZE}
          rx={1.5}
          fill={color}
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
