import { useCallback, useState } from 'react';
import type { RepeatCount } from '../../domain/player/queue';
import type { VerseRange } from '../../domain/quran/divisions';
import {
  formatVerseId,
  isSameVerse,
  type VersePosition,
} from '../../domain/quran/verseId';
import { useRecitationState } from '../../hooks/useRecitationState';

export interface LearningPassage extends VerseRange {
  repeatCount: RepeatCount;
  isHidden: boolean;
}

export interface VerseSelection {
  selectedVerse: VersePosition | null;
  selectVerse: (position: VersePosition | null) => void;
  /** The verses that are being learnt by heart. */
  passage: LearningPassage | null;
  passageStart: VersePosition | null;
  /** Also hides again the verses that were revealed. */
  setPassage: (passage: LearningPassage | null) => void;
  isVerseHidden: (position: VersePosition) => boolean;
  /** Reveals a hidden verse, or else toggles its selection. */
  pressVerse: (position: VersePosition) => void;
}

export function useVerseSelection(
  initialSurah: number,
  initialVerse: VersePosition | null,
): VerseSelection {
  const [selectedVerse, selectVerse] = useState(initialVerse);
  const { position: recited, range } = useRecitationState();
  // A repetition goes on when its screen is left.
  const [passage, setPassage] = useState<LearningPassage | null>(
    range && recited?.surah === initialSurah
      ? { ...range, surah: initialSurah, isHidden: false }
      : null,
  );
  const [revealedIds, setRevealedIds] = useState<string[]>([]);

  const isVerseHidden = useCallback(
    ({ surah, verse }: VersePosition) =>
      passage !== null &&
      passage.isHidden &&
      passage.surah === surah &&
      verse >= passage.firstVerse &&
      verse <= passage.lastVerse &&
      !revealedIds.includes(formatVerseId({ surah, verse })),
    [passage, revealedIds],
  );

  const pressVerse = useCallback(
    (position: VersePosition) => {
      if (isVerseHidden(position)) {
        setRevealedIds((ids) => [...ids, formatVerseId(position)]);
      } else {
        selectVerse((current) =>
          isSameVerse(current, position) ? null : position,
        );
      }
    },
    [isVerseHidden],
  );

  return {
    selectedVerse,
    selectVerse,
    passage,
    passageStart: passage && {
      surah: passage.surah,
      verse: passage.firstVerse,
    },
    setPassage(nextPassage) {
      setPassage(nextPassage);
      setRevealedIds([]);
    },
    isVerseHidden,
    pressVerse,
  };
}
