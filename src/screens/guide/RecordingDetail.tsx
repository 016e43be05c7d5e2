import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import { PlayButton } from '../../components/player/PlayButton';
import { TrackChips } from '../../components/player/TrackChips';
import { TrackProgress } from '../../components/player/TrackProgress';
import { VideoPlayer } from '../../components/player/VideoPlayer';
import { ScreenBody } from '../../components/ui';
import { t } from '../../i18n';
import type { GuideRecording } from '../../services/queries/guideQueries';
import { radii, spacing } from '../../theme';
import { createGuideTrack } from '../../services/tracks/guideTracks';
import { DetailTitle } from './DetailTitle';
import { RelatedItems } from './RelatedItems';

export function RecordingDetail({
  recording,
}: {
  recording: GuideRecording;
}): ReactElement {
  const track = createGuideTrack(recording);
  const isAudio = recording.type === 'audio';
  return (
    <>
      {!isAudio && <VideoPlayer track={track} />}
      <ScreenBody contentContainerStyle={!isAudio && styles.underVideo}>
        {isAudio && (
          <ArtworkCover
            artwork={track.artwork}
            width="100%"
            height={180}
            radius={radii.hero}
          />
        )}
        <DetailTitle item={recording} />
        {isAudio && (
          <>
            <TrackProgress track={track} />
            <PlayButton track={track} label={t('player.play')} />
          </>
        )}
        <TrackChips track={track} />
        <MarkdownText text={recording.body} />
        <RelatedItems item={recording} />
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  underVideo: { paddingTop: spacing.lg },
});
