import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadButton } from '../../components/DownloadButton';
import { TrackRow } from '../../components/player/TrackRow';
import { IconButton } from '../../components/ui';
import { useNewEpisodeCount } from '../../hooks/useFollowedSeries';
import type { SeriesEpisode } from '../../hooks/useLessons';
import { t } from '../../i18n';
import { createLessonTrack } from '../../services/tracks/lessonTracks';
import type { Lesson } from '../../services/queries/lessonsQueries';
import { spacing } from '../../theme';
import { usePlayEpisode } from './usePlayEpisode';

interface EpisodeRowProps extends SeriesEpisode {
  onOpenMenu?: (episode: Lesson) => void;
}

export const EpisodeRow = memo(function EpisodeRow({
  series,
  episode,
  onOpenMenu,
}: EpisodeRowProps): ReactElement {
  const track = useMemo(
    () => createLessonTrack(series, episode),
    [series, episode],
  );
  const { title } = episode;
  return (
    <TrackRow
      track={track}
      number={episode.order}
      isNew={useNewEpisodeCount(series.id, [episode]) > 0}
      captionLabel={t(`player.mediaTypes.${episode.mediaType}`)}
      onPress={usePlayEpisode({ series, episode }).play}
      actions={
        <>
          <DownloadButton requests={[track.download]} title={title} />
          {onOpenMenu && (
            <View style={styles.menu}>
              <IconButton
                icon="dots-vertical"
                variant="plain"
                label={t('lessons.menu.open', { title })}
                onPress={() => onOpenMenu(episode)}
              />
            </View>
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ menu: { marginRight: -spacing.xs } });
