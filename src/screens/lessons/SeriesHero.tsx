import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import {
  useIsLargeText,
  AppText,
  PatternBackground,
  ProgressBar,
} from '../../components/ui';
import { getSeriesProgress } from '../../domain/lessons/seriesProgress';
import { useLessonPositions } from '../../hooks/useLessons';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import {
  formatTeacher,
  getSeriesArtwork,
} from '../../services/tracks/lessonTracks';
import type { LessonSeriesDetail } from '../../services/queries/lessonsQueries';
import { MIN_TOUCH_SIZE, playerGradients, radii, spacing } from '../../theme';
import { EpisodePlayButton } from './EpisodePlayButton';
import { FollowSwitch } from './FollowSwitch';
import { SeriesDescription } from './SeriesDescription';

const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;
const COVER_WIDTH_RATIO = 0.28;

interface SeriesHeroProps {
  series: LessonSeriesDetail;
  /** Notices, shown under the description. */
  children: ReactNode;
}

export function SeriesHero({
  series,
  children,
}: SeriesHeroProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + TOP_BAR_HEIGHT + spacing.xs;
  const coverSize = Math.round(useWindowDimensions().width * COVER_WIDTH_RATIO);
  const progress = getSeriesProgress(series.episodes, useLessonPositions());
  const isLargeText = useIsLargeText();
  const total = series.episodes.length;

  return (
    <View>
      <View
        style={[styles.hero, !isLargeText && styles.sideBySide, { paddingTop }]}
      >
        <PatternBackground gradient={playerGradients[series.tint]} />
        <ArtworkCover
          artwork={getSeriesArtwork(series)}
          height={coverSize}
          radius={radii.button}
        />
        <View style={styles.summary}>
          <AppText role="heading" variant="title" color="onDark">
            {series.title}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary">
            {formatTeacher(series)}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary">
            {t('lessons.episodeCount', { count: total })}
            {' · '}
            {formatDuration(series.totalDurationSec)}
          </AppText>
          {progress && progress.action !== 'start' && (
            <View style={styles.progress}>
              <ProgressBar
                label={t('player.progress')}
                ratio={progress.finishedCount / total}
                color="gold"
                trackColor="onDarkOverlay"
              />
              <AppText variant="caption" color="goldOnDark">
                {t('lessons.finishedCount', {
                  count: progress.finishedCount,
                  total,
                })}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <View style={styles.body}>
        {progress && (
          <EpisodePlayButton
            series={series}
            episode={progress.episode}
            label={t(`lessons.seriesAction.${progress.action}`, {
              number: progress.episode.order,
            })}
          />
        )}
        <SeriesDescription text={series.description} />
        <FollowSwitch series={series} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  hero: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  summary: { flexGrow: 1, flexShrink: 1, gap: 2 },
  progress: { gap: 6, marginTop: 6 },
  body: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
