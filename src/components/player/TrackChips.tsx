import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DownloadRequest } from '../../domain/downloads/download';
import type { Track } from '../../domain/player/track';
import { usePlayNext } from '../../hooks/usePlayNext';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Chip } from '../ui';
import { DownloadAction } from './DownloadAction';
import { DownloadFailureNotice } from './DownloadFailureNotice';
import { FinishedChip } from './FinishedChip';
import { PlayButton } from './PlayButton';
import { SpeedChip } from './SpeedChip';

/** The speed, download, queue and completion controls of an episode or a guide recording. */
export function TrackChips({
  track,
  getQueue,
}: {
  track: Track & { download: DownloadRequest };
  /** The queue in which the sound of a video is heard. */
  getQueue?: () => Track[];
}): ReactElement {
  const playNext = usePlayNext(track);
  return (
    <>
      {track.videoUrl !== undefined && (
        <PlayButton
          track={track}
          getQueue={getQueue}
          variant="plain"
          icon="headphones"
          label={t('player.listenToVideo')}
        />
      )}
      <View style={styles.chips}>
        <SpeedChip />
        <DownloadAction request={track.download}>
          {({ caption, ...action }) => <Chip label={caption} {...action} />}
        </DownloadAction>
        <FinishedChip track={track} />
        {playNext && (
          <Chip
            icon="playlist-plus"
            label={t('player.playNext')}
            onPress={playNext}
          />
        )}
      </View>
      <DownloadFailureNotice requests={[track.download]} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
