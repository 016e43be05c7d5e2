import type { ReactElement } from 'react';
import { QueryPlaceholder } from '../../components/QueryView';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { parseOrdinal, SURAH_COUNT } from '../../domain/quran/verseId';
import { useSurah, useSurahs } from '../../hooks/useQuran';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { DisplayButton } from './DisplayButton';
import { SurahReader } from './SurahReader';

export function SurahScreen({
  route: { params },
  navigation,
}: ScreenProps<'Surah'>): ReactElement {
  const number = parseOrdinal(params.surah, SURAH_COUNT);
  if (number) return <ExistingSurah number={number} verse={params.verse} />;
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

interface ExistingSurahProps {
  number: number;
  verse?: string;
}

function ExistingSurah({
  number,
  verse = '',
}: ExistingSurahProps): ReactElement {
  const query = useSurah(number);
  const { data: surah } = query;
  const summary = useSurahs().data?.[number - 1] ?? surah;
  return (
    <Screen>
      <ScreenHeader
        title={summary?.transliteration ?? t('quran.surahNumber', { number })}
        subtitle={
          summary &&
          t('quran.surahSummary', {
            name: summary.nameFr,
            count: summary.verseCount,
          })
        }
        action={<DisplayButton />}
      />
      {surah && (
        <SurahReader
          // A link that arrives while the screen is open changes only its parameters.
          key={`${number}:${verse}`}
          surah={surah}
          initialVerse={parseOrdinal(verse, surah.verseCount) ?? 1}
        />
      )}
      {/* A file is read within a few frames, during which a skeleton would only flash. */}
      {!surah && !query.isReadingFile && (
        <ScreenBody>
          <QueryPlaceholder
            query={query}
            skeleton={<ListSkeleton rowCount={5} coverSize={0} />}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
