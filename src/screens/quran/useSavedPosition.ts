import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { VersePosition } from '../../domain/quran/verseId';
import { useServices } from '../../hooks/useServices';
import {
  findReadingPosition,
  saveReadingPosition,
} from '../../store/quranReaderStore';
import { useVerseChange } from './useVerseChange';

/** Until then, the list may still be scrolling to the verse that was opened. */
const INITIAL_SCROLL_MS = 1500;
const MIN_READING_TIME_MS = 4000;

function useHasElapsed(delayMs: number, isRunning: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isRunning]);
  return hasElapsed;
}

/**
 * Saves `position` once the text has been shown for a few seconds. A surah's saved
 * position is replaced only after the reader has moved, so a look-up leaves it intact.
 */
export function useSavedPosition(
  position: VersePosition,
  isTextLoaded: boolean,
): void {
  const { quranReaderStore } = useServices();
  const isFocused = useIsFocused();
  const isInitialScrollDone = useHasElapsed(INITIAL_SCROLL_MS, isTextLoaded);
  const isReading = useHasElapsed(MIN_READING_TIME_MS, isTextLoaded);
  const [hasMoved, setHasMoved] = useState(false);
  useVerseChange(position, () => setHasMoved(isInitialScrollDone));

  const { surah, verse } = position;
  useEffect(() => {
    // A covered screen may still be following the recitation.
    if (!isReading || !isFocused) return;
    if (hasMoved || !findReadingPosition(quranReaderStore.getState(), surah)) {
      saveReadingPosition(quranReaderStore, { surah, verse });
    }
  }, [quranReaderStore, isReading, isFocused, hasMoved, surah, verse]);
}
