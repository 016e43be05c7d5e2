import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryPlaceholder } from '../../components/QueryView';
import {
  ListGroupItem,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { useSeries } from '../../hooks/useLessons';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createSeriesDownloads } from '../../services/tracks/lessonTracks';
import type { Lesson } from '../../services/queries/lessonsQueries';
import { spacing } from '../../theme';
import { DownloadFailureNotice } from '../../components/player/DownloadFailureNotice';
import { EpisodeMenu } from './EpisodeMenu';
import { EpisodeRow } from './EpisodeRow';
import { SeriesHero } from './SeriesHero';
import { SeriesTopBar } from './SeriesTopBar';

export function SeriesScreen({
  route,
}: ScreenProps<'LessonSeries'>): ReactElement {
  const query = useSeries(route.params.id);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [isScrolled, setIsScrolled] = useState(false);
  const [menu, setMenu] = useState<{ episode: Lesson; isVisible: boolean }>();
  const openMenu = useCallback(
    (episode: Lesson) => setMenu({ episode, isVisible: true }),
    [],
  );
  const series = query.data;
  const requests = useMemo(
    () => (series ? createSeriesDownloads(series) : []),
    [series],
  );

  if (!series) {
    return (
      <Screen>
        <ScreenHeader title={t('lessons.title')} />
        <ScreenBody>
          <QueryPlaceholder query={query} />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen isEdgeToEdge hasDarkTop>
      <SeriesTopBar series={series} requests={requests} isOpaque={isScrolled} />
      <FlashList
        maintainVisibleContentPosition={{ disabled: true }}
        data={series.episodes}
        keyExtractor={(episode) => episode.id}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === series.episodes.length - 1}
            >
              <EpisodeRow
                series={series}
                episode={item}
                onOpenMenu={openMenu}
              />
            </ListGroupItem>
          </View>
        )}
        ListHeaderComponent={
          <SeriesHero series={series}>
            <OfflineBanner query={query} />
            <DownloadFailureNotice requests={requests} />
            {series.episodes.length === 0 && (
              <Notice message={t('lessons.noEpisodes')} />
            )}
          </SeriesHero>
        }
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)
        }
        contentContainerStyle={styles.list}
        {...pullToRefresh}
      />
      {menu && (
        <EpisodeMenu
          series={series}
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xl },
  row: { paddingHorizontal: spacing.lg },
});
