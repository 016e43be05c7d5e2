import { findDivision } from '../../domain/quran/divisions';
import type { VersePosition } from '../../domain/quran/verseId';
import { t } from '../../i18n';

/** "Juz 30 · Hizb 59". */
export function formatLocation(position: VersePosition): string {
  return t('quran.page.location', {
    juz: findDivision('juz', position),
    hizb: findDivision('hizb', position),
  });
}
