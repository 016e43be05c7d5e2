import { useCallback, useState } from 'react';
import { formatVerseId, parseVerseId } from '../../domain/quran/verseId';
import { useCurrentTrackId, useRepeatCount } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import type { Surah } from '../../services/queries/quranQueries';
import { createSurahTracks } from '../../services/tracks/verseTracks';

export interface Recitation {
  /** The verse in the player, if it belongs to this surah. */
  recitedVerse: number | null;
  repeatCount: number;
  setRepeatCount: (repeatCount: number) => void;
  playFromVerse: (verseNumber: number) => void;
}

export function useRecitation(surah: Surah): Recitation {
  const { player } = useServices();
  const position = parseVerseId(useCurrentTrackId('verse') ?? '');
  const recitedVerse = position?.surah === surah.number ? position.verse : null;
  const playerRepeatCount = useRepeatCount();
  // The player's count belongs to its queue, which may be another surah or a lesson.
  const [repeatCount, setRepeatCount] = useState(
    recitedVerse ? playerRepeatCount : 1,
  );

  const playFromVerse = useCallback(
    (verse: number) => {
      const tracks = createSurahTracks(surah);
      const id = formatVerseId({ surah: surah.number, verse });
      const startIndex = tracks.findIndex((track) => track.id === id);
      player.playQueue(tracks, { startIndex, repeatCount });
    },
    [player, surah, repeatCount],
  );

  return {
    recitedVerse,
    repeatCount,
    playFromVerse,
    setRepeatCount(count) {
      setRepeatCount(count);
      if (recitedVerse) player.setRepeatCount(count);
    },
  };
}
