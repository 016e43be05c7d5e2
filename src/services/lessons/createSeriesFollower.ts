import { toAudioOnly } from '../../domain/downloads/download';
import { listKeptEpisodes } from '../../domain/lessons/followedSeries';
import type { SavedPosition } from '../../domain/player/playbackRules';
import type { Track } from '../../domain/player/track';
import {
  createFollowedSeriesStore,
  type FollowedSeriesStore,
} from '../../store/followedSeriesStore';
import { getPlaybackProgress } from '../../store/memberRecords/accessors';
import type { MemberRecords } from '../../store/memberRecords/createMemberRecords';
import { createCoalescedTask } from '../createCoalescedTask';
import type { CoreServices } from '../createCoreServices';
import type { DownloadManager } from '../downloads/createDownloadManager';
import type { LessonSeriesDetail } from '../queries/lessonsQueries';
import type { TrackCatalog } from '../tracks/createTrackCatalog';
import { getEpisodeDownloadId } from '../tracks/lessonTracks';

interface FollowerDependencies {
  core: CoreServices;
  catalog: TrackCatalog;
  downloads: DownloadManager;
  memberRecords: MemberRecords;
}

/** Keeps the next episodes of each followed series downloaded, and removes those that were heard. */
export interface SeriesFollower {
  store: FollowedSeriesStore;
  follow(series: LessonSeriesDetail): void;
  /** The episodes that are already downloaded stay. */
  unfollow(series: LessonSeriesDetail): void;
}

export function createSeriesFollower({
  core,
  catalog,
  downloads,
  memberRecords,
}: FollowerDependencies): SeriesFollower {
  const store = createFollowedSeriesStore(core.storeContext);

  const listDownloadIds = (episodes: { id: string }[]) =>
    episodes.map(({ id }) => getEpisodeDownloadId(id));
  const getRecord = ({ id }: { id: string }) =>
    downloads.store.getState().records[getEpisodeDownloadId(id)];

  function updateDownloads(episodes: Track[]): void {
    const savedById = new Map<string, SavedPosition>();
    for (const { id } of episodes) {
      const saved = getPlaybackProgress(memberRecords, 'lesson', id);
      if (saved) savedById.set(id, saved);
    }
    const heardEpisodes = episodes.filter(
      (episode) =>
        savedById.get(episode.id)?.isFinished &&
        getRecord(episode)?.isAutomatic,
    );
    downloads.discard(listDownloadIds(heardEpisodes));
    downloads.enqueueAutomatically(
      listKeptEpisodes(episodes, savedById)
        // What the user downloaded stays the user's.
        .filter(
          (episode) => getRecord(episode)?.isAutomatic ?? !getRecord(episode),
        )
        .flatMap(({ download }) => (download ? toAudioOnly(download) : [])),
    );
  }

  const updateAllSeries = createCoalescedTask(async () => {
    await Promise.all([core.waitUntilLoaded(), downloads.ready]);
    for (const id of Object.keys(store.getState().knownEpisodeIds)) {
      const episodes = await catalog
        .listSeriesTracks(id)
        .catch(core.reportError);
      const isFollowed = id in store.getState().knownEpisodeIds;
      if (episodes && isFollowed) updateDownloads(episodes);
    }
  }, core.reportError);

  /** A position is saved every few seconds, but what is kept changes only when an episode is started or finished. */
  function serializeProgress(): string {
    return Object.values(memberRecords.getCollection('progress'))
      .map(({ key, value }) => `${key}:${value?.isFinished}`)
      .join();
  }

  let lastProgress = '';
  memberRecords.store.subscribe(() => {
    const progress = serializeProgress();
    if (progress !== lastProgress) void updateAllSeries();
    lastProgress = progress;
  });
  catalog.subscribe(() => void updateAllSeries());
  core.lifecycle.addRefreshTask(updateAllSeries);

  return {
    store,

    follow({ id, episodes }) {
      store.setState(({ knownEpisodeIds }) => ({
        knownEpisodeIds: {
          [id]: episodes.map((episode) => episode.id),
          ...knownEpisodeIds,
        },
      }));
      downloads.allowAutomatic(listDownloadIds(episodes));
      void updateAllSeries();
    },

    unfollow({ id, episodes }) {
      const { [id]: _, ...knownEpisodeIds } = store.getState().knownEpisodeIds;
      store.setState({ knownEpisodeIds });
      const pendingEpisodes = episodes.filter((episode) => {
        const record = getRecord(episode);
        return record?.isAutomatic && !record.completed;
      });
      downloads.discard(listDownloadIds(pendingEpisodes));
    },
  };
}
