import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import {
  useIsLargeText,
  AppText,
  Badge,
  Skeleton,
  Touchable,
} from '../../components/ui';
import {
  useFollowedSeries,
  useNewEpisodeCount,
} from '../../hooks/useFollowedSeries';
import { useSeries } from '../../hooks/useLessons';
import { t } from '../../i18n';
import { getSeriesArtwork } from '../../services/tracks/lessonTracks';
import type { LessonSeries } from '../../services/queries/lessonsQueries';
import { radii, spacing } from '../../theme';

const COVER_ASPECT_RATIO = 1.24;

function useCoverHeight(): number {
  const { width } = useWindowDimensions();
  const columnWidth = (width - 2 * spacing.lg - spacing.md) / 2;
  return Math.round(columnWidth / COVER_ASPECT_RATIO);
}

function NewEpisodesBadge({
  seriesId,
}: {
  seriesId: string;
}): ReactElement | null {
  const count = useNewEpisodeCount(
    seriesId,
    useSeries(seriesId).data?.episodes ?? [],
  );
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Badge tone="gold" label={t('lessons.newCount', { count })} />
    </View>
  );
}

function SeriesTile({ series }: { series: LessonSeries }): ReactElement {
  const navigation = useNavigation();
  const coverHeight = useCoverHeight();
  const isFollowed = series.id in useFollowedSeries();
  return (
    <Touchable
      onPress={() => navigation.navigate('LessonSeries', { id: series.id })}
      style={styles.column}
    >
      <ArtworkCover
        artwork={getSeriesArtwork(series)}
        width="100%"
        height={coverHeight}
        radius={radii.button}
      />
      <View>
        <AppText weight="semiBold" numberOfLines={3}>
          {series.title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`lessons.roles.${series.teacherRole}`)}
          {' · '}
          {t('lessons.episodeCount', { count: series.episodeCount })}
        </AppText>
      </View>
      {isFollowed && <NewEpisodesBadge seriesId={series.id} />}
    </Touchable>
  );
}

interface SeriesGridRowProps {
  left: LessonSeries;
  right: LessonSeries | undefined;
}

export const SeriesGridRow = memo(function SeriesGridRow({
  left,
  right,
}: SeriesGridRowProps): ReactElement {
  if (useIsLargeText()) {
    return (
      <>
        {[left, right].map(
          (series) =>
            series && (
              <View key={series.id} style={styles.row}>
                <SeriesTile series={series} />
              </View>
            ),
        )}
      </>
    );
  }
  return (
    <View style={styles.row}>
      <SeriesTile series={left} />
      {right ? <SeriesTile series={right} /> : <View style={styles.column} />}
    </View>
  );
});

export function SeriesGridSkeleton(): ReactElement {
  const coverHeight = useCoverHeight();
  const column = (
    <View style={styles.column}>
      <Skeleton height={coverHeight} />
      <Skeleton width="85%" />
      <Skeleton width="55%" />
    </View>
  );
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {column}
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.lg },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
});
