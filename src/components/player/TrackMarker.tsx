import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { TrackIdentity } from '../../domain/player/track';
import { useTrackStatus } from '../../hooks/usePlayer';
import { colors } from '../../theme';
import { AppText, Icon } from '../ui';

interface TrackMarkerProps {
  track: TrackIdentity;
  number: number | undefined;
  isFinished: boolean;
}

/** The circle at the start of a row: the track's number, or its state. */
export function TrackMarker({
  track,
  number,
  isFinished,
}: TrackMarkerProps): ReactElement {
  const { isCurrent, isPlaying, isLoading } = useTrackStatus(track);

  function renderSymbol(): ReactElement {
    if (isLoading)
      return <ActivityIndicator aria-hidden color={colors.onDark} />;
    if (isCurrent) {
      const name = isPlaying ? 'equalizer' : 'play';
      return <Icon name={name} size={18} color={colors.onDark} />;
    }
    if (isFinished)
      return <Icon name="check" size={18} color={colors.primary} />;
    if (number === undefined) {
      return <Icon name="headphones" size={18} color={colors.textSecondary} />;
    }
    return (
      <AppText
        variant="secondary"
        weight="semiBold"
        color="textSecondary"
        allowFontScaling={false}
      >
        {number}
      </AppText>
    );
  }

  return (
    <View
      style={[
        styles.marker,
        isFinished && styles.finished,
        isCurrent && styles.current,
      ]}
    >
      {renderSymbol()}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    backgroundColor: colors.background,
  },
  finished: { backgroundColor: colors.primaryTintStrong },
  current: { backgroundColor: colors.primary },
});
