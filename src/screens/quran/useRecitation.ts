import { useCallback } from 'react';
import { useRecitationState } from '../../hooks/useRecitationState';
import { useServices } from '../../hooks/useServices';
import type { Surah } from '../../services/queries/quranQueries';

export interface Recitation {
  /** The verse in the player, if it belongs to this surah. */
  recitedVerse: number | null;
  repeatCount: number;
  setRepeatCount: (repeatCount: number) => void;
  playFromVerse: (verseNumber: number) => void;
}

export function useRecitation(surah: Surah): Recitation {
  const { recitation } = useServices();
  const { position, verseRepeatCount } = useRecitationState();
  return {
    recitedVerse: position?.surah === surah.number ? position.verse : null,
    repeatCount: verseRepeatCount === 'forever' ? Infinity : verseRepeatCount,
    setRepeatCount: (count) =>
      recitation.setVerseRepeatCount(count === Infinity ? 'forever' : count),
    playFromVerse: useCallback(
      (verse: number) => recitation.playFromVerse(surah, verse),
      [recitation, surah],
    ),
  };
}
