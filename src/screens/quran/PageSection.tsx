import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import type { VerseRange } from '../../domain/quran/divisions';
import { isSameVerse } from '../../domain/quran/verseId';
import { useQuranReader, useSurah } from '../../hooks/useQuran';
import { useRecitationState } from '../../hooks/useRecitationState';
import type { Verse } from '../../services/queries/quranQueries';
import { ContinuousText } from './ContinuousText';
import { SurahHeading } from './SurahHeading';
import { SurahPlaceholder } from './SurahPlaceholder';
import type { VerseSelection } from './useVerseSelection';
import { VerseRow } from './VerseRow';

interface PageSectionProps {
  range: VerseRange;
  isCentered: boolean;
  selection: VerseSelection;
  /** The number of the verse to bring into view. */
  targetVerse: number | null;
  /** Receives the offset of `targetVerse` in the page. */
  onTargetOffset: (offset: number) => void;
}

function countCharacters(verses: Verse[]): number {
  return verses.reduce((count, { textAr }) => count + textAr.length, 0);
}

/** A span of text has no layout, so its offset is interpolated from the text before it. */
function estimateOffset(
  verses: Verse[],
  verseNumber: number,
  { y, height }: LayoutRectangle,
): number {
  const previousVerses = verses.filter(({ number }) => number < verseNumber);
  return (
    y + (height * countCharacters(previousVerses)) / countCharacters(verses)
  );
}

/** One surah's verses on a page. A reading plan shows pages in the verse view too. */
export function PageSection({
  range: { surah: surahNumber, firstVerse, lastVerse },
  isCentered,
  selection,
  targetVerse,
  onTargetOffset,
}: PageSectionProps): ReactElement {
  const view = useQuranReader((state) => state.view);
  const { position: recitedPosition, isBasmala } = useRecitationState();
  const query = useSurah(surahNumber);
  const { data: surah } = query;
  const verses = surah?.verses.slice(firstVerse - 1, lastVerse) ?? [];
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  const targetOffset =
    targetVerse !== null && layout && verses.length > 0
      ? estimateOffset(verses, targetVerse, layout)
      : null;
  const reportOffset = useEffectEvent(onTargetOffset);
  useEffect(() => {
    if (targetOffset !== null) reportOffset(targetOffset);
  }, [targetOffset]);

  if (!surah) return <SurahPlaceholder query={query} />;

  const items = verses.map((verse) => {
    const position = { surah: surahNumber, verse: verse.number };
    return {
      surahNumber,
      verse,
      isRecited: !isBasmala && isSameVerse(recitedPosition, position),
      isSelected: isSameVerse(selection.selectedVerse, position),
      isHidden: selection.isVerseHidden(position),
      onPress: selection.pressVerse,
    };
  });
  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {firstVerse === 1 && <SurahHeading surah={surah} />}
      {view === 'pages' ? (
        <ContinuousText items={items} isCentered={isCentered} />
      ) : (
        items.map((item) => <VerseRow key={item.verse.number} {...item} />)
      )}
    </View>
  );
}
