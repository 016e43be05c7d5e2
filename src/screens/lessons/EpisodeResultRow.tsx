import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import { ListRow } from '../../components/ui';
import type { SeriesEpisode } from '../../hooks/useLessons';
import { formatDuration } from '../../i18n/formatQuantity';
import { getSeriesArtwork } from '../../services/lessons/lessonTracks';
import { radii } from '../../theme';

export const EpisodeResultRow = memo(function EpisodeResultRow({
  series,
  episode: { id, title, durationSec },
}: SeriesEpisode): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={`${series.title} · ${formatDuration(durationSec)}`}
      leading={
        <ArtworkCover
          artwork={getSeriesArtwork(series)}
          height={48}
          radius={radii.field}
        />
      }
      onPress={() =>
        navigation.navigate('LessonEpisode', { seriesId: series.id, id })
      }
    />
  );
});
