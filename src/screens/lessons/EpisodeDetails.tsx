import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import { TrackChips } from '../../components/player/TrackChips';
import {
  useIsLargeText,
  AppText,
  Card,
  ListGroup,
  ListRow,
  ProgressBar,
  ScreenBody,
  SectionHeader,
} from '../../components/ui';
import type { SeriesEpisode } from '../../hooks/useLessons';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import {
  createLessonTrack,
  createSeriesQueue,
} from '../../services/tracks/lessonTracks';
import { radii, spacing } from '../../theme';
import { EpisodePlayButton } from './EpisodePlayButton';
import { EpisodeRow } from './EpisodeRow';

const UP_NEXT_COUNT = 4;

export function EpisodeDetails({
  series,
  episode,
  onOpenSeries,
}: SeriesEpisode & { onOpenSeries: () => void }): ReactElement {
  const track = createLessonTrack(series, episode);
  const nextIndex = series.episodes.indexOf(episode) + 1;
  const upNext = series.episodes.slice(nextIndex, nextIndex + UP_NEXT_COUNT);
  const notes = episode.notes !== '' && (
    <>
      <SectionHeader title={t('lessons.notes')} />
      <Card>
        <MarkdownText text={episode.notes} />
      </Card>
    </>
  );

  return (
    <ScreenBody>
      <EpisodeSummary series={series} episode={episode} />
      <TrackChips track={track} getQueue={() => createSeriesQueue(series)} />
      {/* An audio episode is opened for its notes; after a video, the next episode matters more. */}
      {episode.mediaType === 'audio' && notes}
      {upNext.length > 0 && (
        <>
          <SectionHeader
            title={t('lessons.upNext')}
            action={{ label: t('lessons.wholeSeries'), onPress: onOpenSeries }}
          />
          <ListGroup>
            {upNext.map((next) => (
              <EpisodeRow key={next.id} series={series} episode={next} />
            ))}
          </ListGroup>
        </>
      )}
      {episode.mediaType === 'video' && notes}
      {upNext.length === 0 && (
        <ListGroup>
          <ListRow
            icon="playlist-play"
            title={t('lessons.wholeSeries')}
            subtitle={t('lessons.episodeCount', { count: series.episodeCount })}
            onPress={onOpenSeries}
          />
        </ListGroup>
      )}
    </ScreenBody>
  );
}

function EpisodeSummary({ series, episode }: SeriesEpisode): ReactElement {
  const track = createLessonTrack(series, episode);
  const { state, ratio, remainingSec } = useTrackProgress(track);
  const isLargeText = useIsLargeText();
  const isAudio = episode.mediaType === 'audio';
  const isStarted = state === 'inProgress';
  const label = t(`player.mediaTypes.${episode.mediaType}`);
  const duration = formatDuration(remainingSec);

  return (
    <>
      <View style={[styles.summary, !isLargeText && styles.sideBySide]}>
        {isAudio && (
          <ArtworkCover
            artwork={track.artwork}
            height={96}
            radius={radii.button}
          />
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {episode.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {track.author}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {isStarted
              ? t('player.withRemaining', { label, duration })
              : `${label} · ${duration}`}
          </AppText>
          {isAudio && isStarted && (
            <ProgressBar label={t('player.progress')} ratio={ratio} />
          )}
        </View>
      </View>
      {isAudio && (
        <EpisodePlayButton
          series={series}
          episode={episode}
          label={t(isStarted ? 'lessons.resume' : 'player.play')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    gap: spacing.lg,
    paddingTop: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
