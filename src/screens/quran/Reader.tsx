import { useState, type ReactElement } from 'react';
import { ScreenBody } from '../../components/ui';
import { findDivision, getDivisionStart } from '../../domain/quran/divisions';
import { isSameVerse } from '../../domain/quran/verseId';
import { useQuranReader, useSurah, useSurahs } from '../../hooks/useQuran';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { findReadingPosition } from '../../store/quranReaderStore';
import { formatLocation } from './formatLocation';
import { PageView } from './PageView';
import { ReaderFrame } from './ReaderFrame';
import { SurahPlaceholder } from './SurahPlaceholder';
import { useSavedPosition } from './useSavedPosition';
import { VerseView } from './VerseView';

interface ReaderProps {
  surah: number;
  /** Null opens the surah at its start. */
  verse: number | null;
}

/** Free reading, in the user's view. Changing the view keeps the position. */
export function Reader({ surah, verse }: ReaderProps): ReactElement {
  const { quranReaderStore } = useServices();
  const view = useQuranReader((state) => state.view);
  const [position, setPosition] = useState({ surah, verse: verse ?? 1 });
  const [savedVerse] = useState(
    () => findReadingPosition(quranReaderStore.getState(), surah)?.verse,
  );
  const query = useSurah(position.surah);
  const summary = useSurahs().data?.[position.surah - 1] ?? query.data;
  useSavedPosition(position, query.data !== undefined);

  // In a paragraph, only its selection shows which verse was opened.
  const isInsidePage =
    view === 'pages' &&
    verse !== null &&
    !isSameVerse(
      getDivisionStart('page', findDivision('page', position)),
      position,
    );
  const surahSummary =
    summary &&
    t('quran.surahSummary', {
      name: summary.nameFr,
      count: summary.verseCount,
    });

  return (
    <ReaderFrame
      position={position}
      subtitle={view === 'pages' ? formatLocation(position) : surahSummary}
      initialSelection={isInsidePage ? position : null}
    >
      {(selection, onLearn) => {
        if (view === 'pages') {
          return (
            <PageView
              position={position}
              selection={selection}
              onPositionChange={setPosition}
            />
          );
        }
        if (!query.data) {
          return (
            <ScreenBody>
              <SurahPlaceholder query={query} />
            </ScreenBody>
          );
        }
        return (
          <VerseView
            surah={query.data}
            verse={position.verse}
            savedVerse={
              verse || position.surah !== surah ? undefined : savedVerse
            }
            selection={selection}
            onVerseChange={(number) =>
              setPosition({ surah: position.surah, verse: number })
            }
            onLearn={onLearn}
          />
        );
      }}
    </ReaderFrame>
  );
}
