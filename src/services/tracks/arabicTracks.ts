import type { Track } from '../../domain/player/track';
import { t } from '../../i18n';
import type {
  ArabicLetter,
  VocabularyList,
  VocabularyWord,
} from '../queries/arabicQueries';

export function createLetterTrack(letter: ArabicLetter): Track | null {
  if (letter.audioUrl === null) return null;
  return {
    kind: 'letter',
    id: letter.id,
    title: letter.name,
    collectionTitle: t('arabic.sections.alphabet'),
    mediaUrl: letter.audioUrl,
    artwork: { tint: 'clay', arabicWord: letter.textAr },
    link: `oulfa://arabic/letters/${letter.position}`,
  };
}

export function createWordTrack(
  list: VocabularyList,
  word: VocabularyWord,
): Track | null {
  if (word.audioUrl === null) return null;
  return {
    kind: 'word',
    id: word.id,
    title: word.transliteration,
    collectionTitle: list.title,
    mediaUrl: word.audioUrl,
    artwork: { tint: 'clay', arabicWord: list.titleAr },
    link: `oulfa://arabic/lists/${list.id}`,
  };
}
