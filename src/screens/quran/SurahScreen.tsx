import type { ReactElement } from 'react';
import {
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { getVerseCount } from '../../domain/quran/divisions';
import { parseOrdinal, SURAH_COUNT } from '../../domain/quran/verseId';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { Reader } from './Reader';

export function SurahScreen({
  route: { params },
  navigation,
}: ScreenProps<'Surah'>): ReactElement {
  const surah = parseOrdinal(params.surah, SURAH_COUNT);
  if (surah) {
    const verse = parseOrdinal(params.verse ?? '', getVerseCount(surah));
    // A link that arrives while the screen is open changes only its parameters.
    return <Reader key={`${surah}:${verse}`} surah={surah} verse={verse} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('quran.title')} />
      <ScreenBody>
        <EmptyState
          icon="book-open-page-variant-outline"
          title={t('quran.unknownSurah.title')}
          message={t('quran.unknownSurah.message')}
          action={{
            label: t('quran.unknownSurah.action'),
            onPress: () => navigation.popTo('Quran'),
          }}
        />
      </ScreenBody>
    </Screen>
  );
}
