import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DownloadRequest } from '../../domain/downloads/download';
import type { Track } from '../../domain/player/track';
import { spacing } from '../../theme';
import { Chip } from '../ui';
import { DownloadAction } from './DownloadAction';
import { DownloadFailureNotice } from './DownloadFailureNotice';
import { FinishedChip } from './FinishedChip';
import { SpeedChip } from './SpeedChip';

/** The speed, download and completion controls of an episode or a guide recording. */
export function TrackChips({
  track,
}: {
  track: Track & { download: DownloadRequest };
}): ReactElement {
  return (
    <>
      <View style={styles.chips}>
        <SpeedChip />
        <DownloadAction request={track.download}>
          {({ caption, ...action }) => <Chip label={caption} {...action} />}
        </DownloadAction>
        <FinishedChip track={track} />
      </View>
      <DownloadFailureNotice requests={[track.download]} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
