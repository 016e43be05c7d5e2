import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { VerseRange } from '../../domain/quran/divisions';
import { isSameVerse } from '../../domain/quran/verseId';
import { useQuranReader, useSurah } from '../../hooks/useQuran';
import { useRecitationState } from '../../hooks/useRecitationState';
import { ContinuousText } from './ContinuousText';
import { SurahHeading } from './SurahHeading';
import { SurahPlaceholder } from './SurahPlaceholder';
import type { VerseSelection } from './useVerseSelection';
import { VerseRow } from './VerseRow';

interface PageSectionProps extends Pick<ViewProps, 'onLayout'> {
  range: VerseRange;
  isCentered: boolean;
  selection: VerseSelection;
}

/** One surah's verses on a page. A reading plan shows pages in the verse view too. */
export function PageSection({
  range: { surah: surahNumber, firstVerse, lastVerse },
  isCentered,
  selection,
  onLayout,
}: PageSectionProps): ReactElement {
  const view = useQuranReader((state) => state.view);
  const { position: recitedPosition, isBasmala } = useRecitationState();
  const query = useSurah(surahNumber);
  const { data: surah } = query;
  if (!surah) {
    return (
      <View onLayout={onLayout}>
        <SurahPlaceholder query={query} />
      </View>
    );
  }

  const items = surah.verses.slice(firstVerse - 1, lastVerse).map((verse) => {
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
    <View onLayout={onLayout}>
      {firstVerse === 1 && <SurahHeading surah={surah} />}
      {view === 'pages' ? (
        <ContinuousText items={items} isCentered={isCentered} />
      ) : (
        items.map((item) => <VerseRow key={item.verse.number} {...item} />)
      )}
    </View>
  );
}
