import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import { TrackProgress } from '../../components/player/TrackProgress';
import { AppText, Card, Touchable } from '../../components/ui';
import { getSeriesProgress } from '../../domain/lessons/seriesProgress';
import { getNumberedTitle } from '../../domain/player/track';
import {
  useAllSeriesDetails,
  useLessonPositions,
  type SeriesEpisode,
} from '../../hooks/useLessons';
import { t } from '../../i18n';
import { createLessonTrack } from '../../services/tracks/lessonTracks';
import { spacing } from '../../theme';
import { EpisodePlayButton } from './EpisodePlayButton';

const MAX_CARD_COUNT = 5;

/** The next episode of each series that is under way, most recently played first. */
export function ResumeShelf(): ReactElement | null {
  const positions = useLessonPositions();
  const screenWidth = useWindowDimensions().width;
  const entries = useAllSeriesDetails()
    .flatMap((series) => {
      const progress = getSeriesProgress(series.episodes, positions);
      const isUnderWay =
        progress?.action === 'resume' || progress?.action === 'continue';
      return isUnderWay ? { series, ...progress } : [];
    })
    .sort((first, second) => second.lastPlayedAt - first.lastPlayedAt)
    .slice(0, MAX_CARD_COUNT);
  if (entries.length === 0) return null;

  // With several cards, the edge of the next one shows that the shelf scrolls.
  const width =
    screenWidth - 2 * spacing.lg - (entries.length > 1 ? spacing.lg : 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      style={styles.shelf}
      contentContainerStyle={styles.cards}
    >
      {entries.map(({ series, episode, action }) => (
        <Card key={series.id} isPadded={false} style={[styles.card, { width }]}>
          <ResumeSummary
            series={series}
            episode={episode}
            isStarted={action === 'resume'}
          />
          <EpisodePlayButton series={series} episode={episode} />
        </Card>
      ))}
    </ScrollView>
  );
}

function ResumeSummary({
  series,
  episode,
  isStarted,
}: SeriesEpisode & { isStarted: boolean }): ReactElement {
  const navigation = useNavigation();
  const track = createLessonTrack(series, episode);
  const heading = t(isStarted ? 'lessons.resume' : 'lessons.upNext');
  const title = getNumberedTitle(track);
  return (
    <Touchable
      aria-label={t('player.actionWithTitle', { action: heading, title })}
      onPress={() =>
        navigation.navigate('LessonEpisode', {
          seriesId: series.id,
          id: episode.id,
        })
      }
      style={styles.summary}
    >
      <ArtworkCover artwork={track.artwork} height={68} />
      <View style={styles.texts}>
        <AppText variant="caption" weight="medium" color="goldText">
          {heading}
        </AppText>
        <AppText weight="semiBold" numberOfLines={1}>
          {title}
        </AppText>
        {isStarted ? (
          <TrackProgress track={track} />
        ) : (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {series.title}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
