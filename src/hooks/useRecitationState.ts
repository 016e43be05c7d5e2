import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getCurrentTrack, type RepeatCount } from '../domain/player/queue';
import { getVersePosition } from '../domain/player/track';
import type { VersePosition } from '../domain/quran/verseId';
import type { RecitationRange } from '../services/player/createRecitation';
import { getVerseRepeatCount } from '../store/recitationStore';
import { useQueue } from './usePlayer';
import { useServices } from './useServices';

export interface RecitationState {
  /** The verse in the player, playing or paused. During a basmala, the verse that follows it. */
  position: VersePosition | null;
  isBasmala: boolean;
  verseRepeatCount: RepeatCount;
  /** `playNumber` counts the passes through the range, from 1. */
  range: (RecitationRange & { playNumber: number }) | null;
}

export function useRecitationState(): RecitationState {
  const queue = useQueue();
  const { recitationStore } = useServices().player;
  const verseRepeatCount = useStore(recitationStore, getVerseRepeatCount);
  return useMemo(() => {
    const { tracks, loop } = queue;
    const track = getCurrentTrack(queue);
    const first = getVersePosition(tracks[0]);
    const last = getVersePosition(tracks[tracks.length - 1]);
    return {
      position: getVersePosition(track),
      isBasmala: track?.kind === 'basmala',
      verseRepeatCount,
      range:
        loop && first && last
          ? { ...loop, firstVerse: first.verse, lastVerse: last.verse }
          : null,
    };
  }, [queue, verseRepeatCount]);
}
