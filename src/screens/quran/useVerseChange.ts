import { useEffect, useEffectEvent, useRef } from 'react';
import { isSameVerse, type VersePosition } from '../../domain/quran/verseId';

/** Calls `onChange` when `position` becomes another verse. The position at mount does not count. */
export function useVerseChange(
  position: VersePosition | null,
  onChange: (position: VersePosition, previous: VersePosition | null) => void,
): void {
  const previousRef = useRef(position);
  const handleChange = useEffectEvent(() => {
    const previous = previousRef.current;
    previousRef.current = position;
    if (position && !isSameVerse(previous, position))
      onChange(position, previous);
  });
  useEffect(() => handleChange(), [position?.surah, position?.verse]);
}
