import { getListeningState, type SavedPosition } from '../player/playbackRules';

export interface SeriesProgress<Episode> {
  finishedCount: number;
  /** What the series' one button does, and with which episode. */
  action: 'start' | 'resume' | 'continue' | 'restart';
  episode: Episode;
  /** 0 if no episode was started. */
  lastPlayedAt: number;
}

/** Null for a series without episodes. Progress is matched by id, so it survives a reordering. */
export function getSeriesProgress<Episode extends { id: string }>(
  episodes: readonly Episode[],
  savedById: ReadonlyMap<string, SavedPosition>,
): SeriesProgress<Episode> | null {
  const [firstEpisode] = episodes;
  if (!firstEpisode) return null;
  const getState = ({ id }: Episode) => getListeningState(savedById.get(id));
  const isUnfinished = (episode: Episode) => getState(episode) !== 'finished';

  let lastPlayedIndex = 0;
  let lastPlayedAt = 0;
  episodes.forEach((episode, index) => {
    const updatedAt = savedById.get(episode.id)?.updatedAt ?? 0;
    if (getState(episode) !== 'new' && updatedAt >= lastPlayedAt) {
      lastPlayedIndex = index;
      lastPlayedAt = updatedAt;
    }
  });

  const unfinishedEpisodes = episodes.filter(isUnfinished);
  const episode =
    episodes.slice(lastPlayedIndex).find(isUnfinished) ?? unfinishedEpisodes[0];
  const summary = {
    finishedCount: episodes.length - unfinishedEpisodes.length,
    lastPlayedAt,
  };
  if (!episode) return { ...summary, action: 'restart', episode: firstEpisode };
  if (getState(episode) === 'inProgress') {
    return { ...summary, action: 'resume', episode };
  }
  return { ...summary, action: lastPlayedAt ? 'continue' : 'start', episode };
}
