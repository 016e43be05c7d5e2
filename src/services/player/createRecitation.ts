import {
  getCurrentTrack,
  hasNextTrack,
  replaceTracks,
  type Queue,
  type RepeatCount,
} from '../../domain/player/queue';
import { getVersePosition, type Track } from '../../domain/player/track';
import { SURAH_COUNT } from '../../domain/quran/verseId';
import { createCoalescedTask } from '../createCoalescedTask';
import type { CoreServices } from '../createCoreServices';
import type { DownloadManager } from '../downloads/createDownloadManager';
import type { Surah } from '../queries/quranQueries';
import { loadSurah } from '../tracks/loadSurah';
import { createSurahTracks } from '../tracks/verseTracks';
import type { Player } from './createPlayer';

export interface RecitationRange {
  firstVerse: number;
  lastVerse: number;
  repeatCount: RepeatCount;
}

/** Both methods do nothing when none of the verses has a recording. */
export interface Recitation {
  /** Goes on to the following surahs. Verse 1 starts with the basmala. */
  playFromVerse(surah: Surah, verseNumber: number): void;
  /** Plays the verses `repeatCount` times, without the basmala, then stops. */
  playRange(surah: Surah, range: RecitationRange): void;
  /** How many times each verse plays, in a range too. */
  setVerseRepeatCount(count: RepeatCount): void;
}

function getVerseNumber(track: Track): number {
  return getVersePosition(track)?.verse ?? 0;
}

/** The number of the surah whose last verse is being recited, outside a range. */
function findEndingSurah(queue: Queue): number | undefined {
  return !hasNextTrack(queue) && !queue.loop
    ? getVersePosition(getCurrentTrack(queue))?.surah
    : undefined;
}

export function createRecitation(
  core: CoreServices,
  downloads: DownloadManager,
  player: Player,
): Recitation {
  function isPlayable(track: Track): boolean {
    const { isOnline } = core.connectionStore.getState();
    return isOnline || downloads.findTrackFile(track, 'audio') !== undefined;
  }

  /** An older pack has no basmala, which must not keep its verses from playing offline. */
  function listSurahTracks(surah: Surah): Track[] {
    return createSurahTracks(surah).filter(
      (track) => track.kind === 'verse' || isPlayable(track),
    );
  }

  const appendNextSurah = createCoalescedTask(async () => {
    const number = findEndingSurah(player.queueStore.getState());
    if (number === undefined || number === SURAH_COUNT) return;
    const tracks = listSurahTracks(
      await loadSurah(core, downloads, number + 1),
    );
    const firstVerse = tracks.find(({ kind }) => kind === 'verse');
    // Offline, a downloaded surah ends the recitation, which must not start hours later by itself.
    if (!firstVerse || !isPlayable(firstVerse)) return;
    if (findEndingSurah(player.queueStore.getState()) !== number) return;
    player.updateQueue((queue) => {
      const surahTracks = queue.tracks.filter(
        (track) => getVersePosition(track)?.surah === number,
      );
      return replaceTracks(queue, [...surahTracks, ...tracks]);
    });
  }, core.reportError);

  player.playbackStore.subscribe(({ status }, previous) => {
    if (status === 'playing' && previous.status !== 'playing') {
      void appendNextSurah();
    }
  });
  core.connectionStore.subscribe(() => void appendNextSurah());

  return {
    playFromVerse(surah, verseNumber) {
      const tracks = listSurahTracks(surah);
      const { track: current } = player.playbackStore.getState();
      const position = getVersePosition(current);
      // A paused verse 1 continues, rather than going back to its basmala.
      const isCurrent =
        current?.kind === 'verse' &&
        position?.surah === surah.number &&
        position.verse === verseNumber;
      const startIndex = tracks.findIndex(
        (track) =>
          getVerseNumber(track) >= verseNumber &&
          !(isCurrent && track.kind === 'basmala'),
      );
      if (startIndex !== -1) player.playQueue(tracks, { startIndex });
    },

    playRange(surah, { firstVerse, lastVerse, repeatCount }) {
      const tracks = createSurahTracks(surah).filter(
        (track) =>
          track.kind === 'verse' &&
          getVerseNumber(track) >= firstVerse &&
          getVerseNumber(track) <= lastVerse,
      );
      if (tracks.length === 0) return;
      player.playQueue(tracks, { loop: { repeatCount, playNumber: 1 } });
    },

    setVerseRepeatCount: (verseRepeatCount) =>
      player.recitationStore.setState({ verseRepeatCount }),
  };
}
