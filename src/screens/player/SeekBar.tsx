import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui';
import { usePlayback } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatTimecode } from '../../i18n/formatQuantity';
import {
  SKIP_BACKWARD_SEC,
  SKIP_FORWARD_SEC,
} from '../../platform/audioPlayer';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';

export function SeekBar(): ReactElement {
  const { player } = useServices();
  const positionSec = usePlayback((state) => Math.floor(state.positionSec));
  const durationSec = usePlayback((state) => Math.round(state.durationSec));
  const isBuffering = usePlayback((state) => state.status === 'buffering');
  // While the thumb is held, ticks must not move it: `startSec` freezes the slider's value.
  const [drag, setDrag] = useState<{ startSec: number; sec: number } | null>(
    null,
  );
  const shownSec = drag?.sec ?? positionSec;

  return (
    <View>
      {/* A screen reader's adjustment never completes a slide, so this wrapper handles it. */}
      <View
        accessible
        // With `role="slider"`, VoiceOver offers no adjustment.
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={formatTimecode(shownSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          player.seekBy(
            actionName === 'increment' ? SKIP_FORWARD_SEC : -SKIP_BACKWARD_SEC,
          )
        }
      >
        <Slider
          aria-hidden
          testID="seek-slider"
          value={drag?.startSec ?? positionSec}
          maximumValue={Math.max(1, durationSec)}
          tapToSeek
          minimumTrackTintColor={colors.gold}
          maximumTrackTintColor={colors.onDarkOverlay}
          thumbTintColor={colors.goldOnDark}
          onSlidingStart={(sec) => setDrag({ startSec: positionSec, sec })}
          onValueChange={(sec) => setDrag((held) => held && { ...held, sec })}
          onSlidingComplete={(sec) => {
            player.seekTo(sec);
            setDrag(null);
          }}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        <AppText variant="caption" color="onDarkSecondary">
          {formatTimecode(shownSec)}
        </AppText>
        {isBuffering && (
          <AppText variant="caption" color="goldOnDark">
            {t('common.loading')}
          </AppText>
        )}
        <AppText variant="caption" color="onDarkSecondary">
          {`−${formatTimecode(durationSec - shownSec)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    pointerEvents: 'none',
  },
});
