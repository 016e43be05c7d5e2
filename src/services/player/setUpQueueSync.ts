import {
  applySeriesOrder,
  getCurrentTrack,
  refreshTracks,
} from '../../domain/player/queue';
import { getTrackKey } from '../../domain/player/track';
import { t } from '../../i18n';
import { showToast } from '../../store/toastStore';
import { createCoalescedTask } from '../createCoalescedTask';
import type { CoreServices } from '../createCoreServices';
import type { TrackCatalog } from '../tracks/createTrackCatalog';
import type { Player } from './createPlayer';

/** Keeps the queue's tracks, their order and their files those that the server publishes. */
export function setUpQueueSync(
  core: CoreServices,
  catalog: TrackCatalog,
  player: Player,
): void {
  const syncQueue = createCoalescedTask(async () => {
    await core.waitUntilLoaded();
    const { tracks, addedTracks, seriesId } = player.queueStore.getState();
    if (tracks.length === 0) return;
    const tracksByKey = await catalog.findTracks([...tracks, ...addedTracks]);
    const episodes = seriesId
      ? await catalog.listSeriesTracks(seriesId).catch(core.reportError)
      : undefined;

    const current = getCurrentTrack(player.queueStore.getState());
    player.updateQueue((queue) => {
      const refreshed = refreshTracks(queue, tracksByKey);
      return episodes && refreshed.seriesId === seriesId
        ? applySeriesOrder(refreshed, episodes)
        : refreshed;
    });
    if (current && tracksByKey.get(getTrackKey(current)) === null) {
      showToast(
        core.toastStore,
        t('player.withdrawn', { title: current.title }),
      );
    }
  }, core.reportError);

  catalog.subscribe(() => void syncQueue());
  core.lifecycle.addRefreshTask(syncQueue);
}
