import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import {
  ListGroupItem,
  ListRow,
  SectionHeader,
  type GroupPosition,
} from '../../components/ui';
import type { SeriesEpisode } from '../../hooks/useLessons';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import { getSeriesArtwork } from '../../services/tracks/lessonTracks';
import { radii, spacing } from '../../theme';

export const EpisodeResultRow = memo(function EpisodeResultRow({
  series,
  episode: { id, title, durationSec },
  ...position
}: SeriesEpisode & GroupPosition): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {position.isFirst && (
        <View style={styles.header}>
          <SectionHeader title={t('lessons.episodes')} />
        </View>
      )}
      <ListGroupItem {...position}>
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
      </ListGroupItem>
    </>
  );
});

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
