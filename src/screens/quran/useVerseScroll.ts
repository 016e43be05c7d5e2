import { useIsFocused } from '@react-navigation/native';
import type {
  FlashListProps,
  FlashListRef,
  ViewToken,
} from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useReducedMotion } from '../../components/ui';
import { useQuranReader } from '../../hooks/useQuran';
import { useServices } from '../../hooks/useServices';
import type { Verse } from '../../services/queries/quranQueries';

/** The last pixels of the previous verse do not make it the one being read. */
const VIEWABILITY_CONFIG = {
  viewAreaCoveragePercentThreshold: 10,
  minimumViewTime: 100,
};

interface VerseScrollOptions {
  surahNumber: number;
  initialVerse: number;
  recitedVerse: number | null;
}

interface VerseScroll {
  listProps: Partial<FlashListProps<Verse>> & {
    ref: RefObject<FlashListRef<Verse> | null>;
  };
  /** The first verse in view. */
  currentVerse: number;
  isRecitedVerseHidden: boolean;
  goToVerse: (verseNumber: number) => void;
  followRecitation: () => void;
}

/** Keeps the list on the right verse, follows the recitation, and saves the reading position. */
export function useVerseScroll({
  surahNumber,
  initialVerse,
  recitedVerse,
}: VerseScrollOptions): VerseScroll {
  const { quranReaderStore } = useServices();
  const isAnimated = !useReducedMotion();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Verse>>(null);
  const targetIndex = useRef<number | null>(null);
  const [visible, setVisible] = useState({
    first: initialVerse,
    last: initialVerse,
  });
  const [isFollowing, setIsFollowing] = useState(
    recitedVerse === null || recitedVerse === initialVerse,
  );
  const layoutKey = useQuranReader(
    (state) => `${state.textScalePercent} ${state.isTranslationVisible}`,
  );

  function isVisible(verse: number | null): boolean {
    return verse !== null && verse >= visible.first && verse <= visible.last;
  }

  function scrollToVerse(verse: number, animated = false): void {
    const list = listRef.current;
    if (!list) return;
    const index = verse - 1;
    targetIndex.current = index;
    void list.scrollToIndex({ index, animated }).then(() => {
      // scrollToIndex ignores the footer's height, and rows may be measured after it has moved.
      const layout = list.getLayout(index);
      if (!layout || targetIndex.current !== index) return;
      const offset = layout.y + list.getFirstItemOffset();
      list.scrollToOffset({ offset, animated });
    });
  }

  const previousRecitedVerse = useRef(recitedVerse);
  const handleRecitedVerseChange = useEffectEvent(() => {
    const previousVerse = previousRecitedVerse.current;
    previousRecitedVerse.current = recitedVerse;
    if (recitedVerse === null || recitedVerse === previousVerse) return;
    // Someone who scrolled away to read another passage is left there.
    if (isFollowing || isVisible(previousVerse) || isVisible(recitedVerse)) {
      setIsFollowing(true);
      scrollToVerse(recitedVerse, isAnimated);
    }
  });
  useEffect(() => handleRecitedVerseChange(), [recitedVerse]);

  const previousLayoutKey = useRef(layoutKey);
  const handleLayoutChange = useEffectEvent(() => {
    const hasChanged = previousLayoutKey.current !== layoutKey;
    previousLayoutKey.current = layoutKey;
    if (hasChanged && visible.first > 1) scrollToVerse(visible.first);
  });
  useEffect(() => handleLayoutChange(), [layoutKey]);

  useEffect(() => {
    // A reader that another screen covers may still be following the recitation.
    if (!isFocused) return;
    quranReaderStore.setState({
      lastPosition: { surah: surahNumber, verse: visible.first },
    });
  }, [quranReaderStore, isFocused, surahNumber, visible.first]);

  function updateVisibleVerses(info: { viewableItems: ViewToken<Verse>[] }) {
    const numbers = info.viewableItems.map(({ item }) => item.number);
    if (numbers.length === 0) return;
    setVisible({ first: Math.min(...numbers), last: Math.max(...numbers) });
  }

  return {
    currentVerse: visible.first,
    isRecitedVerseHidden:
      recitedVerse !== null && !isFollowing && !isVisible(recitedVerse),
    goToVerse(verse) {
      setIsFollowing(false);
      scrollToVerse(verse);
    },
    followRecitation() {
      setIsFollowing(true);
      if (recitedVerse) scrollToVerse(recitedVerse, isAnimated);
    },
    listProps: {
      ref: listRef,
      // `initialScrollIndex` scrolls to an estimated offset, which can be several verses away.
      onLoad() {
        if (initialVerse > 1) scrollToVerse(initialVerse);
      },
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: updateVisibleVerses,
      onScrollBeginDrag() {
        targetIndex.current = null;
        setIsFollowing(false);
      },
    },
  };
}
