import { getListeningState, type SavedPosition } from '../player/playbackRules';
import { getSeriesProgress } from './seriesProgress';

export const KEPT_EPISODE_COUNT = 3;

/** The unheard episodes that a followed series keeps downloaded, from the one that it resumes with. */
export function listKeptEpisodes<Episode extends { id: string }>(
  episodes: readonly Episode[],
  savedById: ReadonlyMap<string, SavedPosition>,
): Episode[] {
  const progress = getSeriesProgress(episodes, savedById);
  const startIndex = progress ? episodes.indexOf(progress.episode) : 0;
  return [...episodes.slice(startIndex), ...episodes.slice(0, startIndex)]
    .filter(({ id }) => getListeningState(savedById.get(id)) !== 'finished')
    .slice(0, KEPT_EPISODE_COUNT);
}

/** Published since the series was followed, and not started. `knownIds` is undefined if it is not followed. */
export function isNewEpisode(
  episodeId: string,
  knownIds: readonly string[] | undefined,
  saved: SavedPosition | undefined,
): boolean {
  return (
    knownIds?.includes(episodeId) === false &&
    getListeningState(saved) === 'new'
  );
}
