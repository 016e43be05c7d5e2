import type { ReactElement } from 'react';
import { BookmarkButton } from '../../components/BookmarkButton';
import { VideoPlayer } from '../../components/player/VideoPlayer';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { useIsConfirmedMissing } from '../../hooks/useIsConfirmedMissing';
import { useSeries } from '../../hooks/useLessons';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createLessonTrack } from '../../services/tracks/lessonTracks';
import { EpisodeDetails } from './EpisodeDetails';

export function EpisodeScreen({
  navigation,
  route,
}: ScreenProps<'LessonEpisode'>): ReactElement {
  const { seriesId, id, shouldAutoplay } = route.params;
  const query = useSeries(seriesId);
  const series = query.data;
  const episode = series?.episodes.find((candidate) => candidate.id === id);
  const openSeries = () => navigation.popTo('LessonSeries', { id: seriesId });
  const isConfirmedMissing = useIsConfirmedMissing(query, episode);

  if (!series || !episode) {
    return (
      <Screen>
        <ScreenHeader title={series?.title ?? t('lessons.title')} />
        <ScreenBody>
          <QueryView
            query={{ ...query, data: isConfirmedMissing ? series : undefined }}
          >
            {() => (
              <EmptyState
                icon="playlist-remove"
                title={t('lessons.missingEpisode.title')}
                message={t('lessons.missingEpisode.message')}
                action={{
                  label: t('lessons.wholeSeries'),
                  onPress: openSeries,
                }}
              />
            )}
          </QueryView>
        </ScreenBody>
      </Screen>
    );
  }

  const track = createLessonTrack(series, episode);
  return (
    <Screen key={id}>
      <ScreenHeader
        title={series.title}
        subtitle={t('player.ordinal', {
          number: episode.order,
          count: series.episodeCount,
        })}
        action={
          <BookmarkButton targetType="lesson" targetId={id} variant="surface" />
        }
      />
      {episode.mediaType === 'video' && (
        <VideoPlayer track={track} shouldAutoplay={shouldAutoplay} />
      )}
      <EpisodeDetails
        series={series}
        episode={episode}
        onOpenSeries={openSeries}
      />
    </Screen>
  );
}
