import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isSameTrack, type Track } from '../../domain/player/track';
import { useServices } from '../../hooks/useServices';
import { VIDEO_PAGE_HTML } from '../../services/player/videoPage';
import { colors } from '../../theme';
import { VideoPoster, VIDEO_ASPECT_RATIO } from './VideoPoster';

interface VideoPlayerProps {
  track: Track;
  /** Starts without a press, when the screen opens. */
  shouldAutoplay?: boolean;
}

/** A poster until it is pressed, then the video. It stops when its screen is left. */
export function VideoPlayer({
  track,
  shouldAutoplay = false,
}: VideoPlayerProps): ReactElement {
  const { adapters, player } = useServices();
  const { video } = player;
  const { kind, id } = track;
  const isFocused = useIsFocused();
  const status = useStore(video.playbackStore, (state) =>
    isFocused && isSameTrack(state.track, track) ? state.status : null,
  );
  const hasPage =
    status !== null && status !== 'failed' && status !== 'unavailable';

  const autoplay = useEffectEvent(() => video.play(track));

  useEffect(() => {
    if (shouldAutoplay) autoplay();
  }, [shouldAutoplay]);

  useFocusEffect(
    useCallback(
      () => () => {
        const current = video.playbackStore.getState().track;
        if (isSameTrack(current, { kind, id })) video.stop();
      },
      [video, kind, id],
    ),
  );

  return (
    <View style={styles.frame}>
      {hasPage && (
        <adapters.WebView
          ref={video.setWebView}
          html={VIDEO_PAGE_HTML}
          label={track.title}
          onMessage={video.handlePageMessage}
          onError={video.handlePageError}
        />
      )}
      {(!hasPage || status === 'waiting') && (
        <VideoPoster
          track={track}
          status={status}
          onPress={() => video.play(track)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: VIDEO_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.darkSurface,
  },
});
