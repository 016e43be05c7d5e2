import type { Track } from '../../domain/player/track';
import { formatVerseId } from '../../domain/quran/verseId';
import { t } from '../../i18n';
import type { Surah, Verse } from '../queries/quranQueries';

/** Null for a verse that has no recording. */
export function createVerseTrack(surah: Surah, verse: Verse): Track | null {
  if (!verse.audioUrl) return null;
  return {
    kind: 'verse',
    id: formatVerseId({ surah: surah.number, verse: verse.number }),
    title: t('quran.verse', { number: verse.number }),
    collectionTitle: surah.transliteration,
    mediaUrl: verse.audioUrl,
    artwork: { tint: 'green', arabicWord: surah.nameAr },
    link: `oulfa://quran/${surah.number}/${verse.number}`,
  };
}

function createBasmalaTrack(surah: Surah, firstVerse: Track): Track | null {
  if (!surah.basmalaAudioUrl) return null;
  return {
    ...firstVerse,
    kind: 'basmala',
    title: t('player.basmala'),
    mediaUrl: surah.basmalaAudioUrl,
  };
}

/** The verses that have a recording, with the basmala before verse 1. */
export function createSurahTracks(surah: Surah): Track[] {
  return surah.verses.flatMap((verse) => {
    const track = createVerseTrack(surah, verse);
    if (!track) return [];
    const basmala = verse.number === 1 && createBasmalaTrack(surah, track);
    return basmala ? [basmala, track] : track;
  });
}
