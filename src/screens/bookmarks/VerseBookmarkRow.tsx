import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatVerseId, type VersePosition } from '../../domain/quran/verseId';
import { useSurah, useSurahs } from '../../hooks/useQuran';
import { t } from '../../i18n';
import { BookmarkRow } from './BookmarkRow';

const MAX_EXCERPT_LENGTH = 60;

function createExcerpt(text: string): string {
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  return `${text.slice(0, MAX_EXCERPT_LENGTH).replace(/[\s,.:;]+\S*$/, '')}…`;
}

/** A component of its own, so that only the surahs of the visible rows are read. */
export function VerseBookmarkRow(position: VersePosition): ReactElement {
  const navigation = useNavigation();
  const { surah, verse } = position;
  const summary = useSurahs().data?.[surah - 1];
  const textFr = useSurah(surah).data?.verses[verse - 1]?.textFr;
  return (
    <BookmarkRow
      target={{ targetType: 'verse', targetId: formatVerseId(position) }}
      title={t('bookmarks.verseTitle', {
        surah:
          summary?.transliteration ?? t('bookmarks.surahNumber', { surah }),
        verse,
      })}
      subtitle={textFr ? createExcerpt(textFr) : (summary?.nameFr ?? '')}
      artwork={{ tint: 'green', icon: 'book-open-page-variant-outline' }}
      open={() =>
        navigation.navigate('Surah', {
          surah: String(surah),
          verse: String(verse),
        })
      }
    />
  );
}
