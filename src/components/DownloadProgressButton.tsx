import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DownloadRequest } from '../domain/downloads/download';
import { useDownloadProgress } from '../hooks/useDownloads';
import { colors, MIN_TOUCH_SIZE } from '../theme';
import { ProgressRing } from './ProgressRing';
import { Touchable } from './ui';

const RING_SIZE = 26;
const RING_WIDTH = 2.5;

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
      <ProgressRing
        size={RING_SIZE}
        strokeWidth={RING_WIDTH}
        percent={percent}
        color={color}
      >
        <View style={[styles.stopMark, { backgroundColor: color }]} />
      </ProgressRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stopMark: { width: 8, height: 8, borderRadius: 1.5 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
