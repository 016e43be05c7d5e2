import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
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
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from '../../components/ui';
import { useQuranReader } from '../../hooks/useQuran';
import { useRecitationState } from '../../hooks/useRecitationState';
import type { Verse } from '../../services/queries/quranQueries';
import { useVerseChange } from './useVerseChange';

/** The last pixels of the previous verse do not make it the one being read. */
const VIEWABILITY_CONFIG = {
  viewAreaCoveragePercentThreshold: 10,
  minimumViewTime: 100,
};

interface VerseScrollOptions {
  surahNumber: number;
  initialVerse: number;
  recitedVerse: number | null;
  /** Reports the first verse in view. */
  onVerseChange: (verseNumber: number) => void;
}

interface VerseScroll {
  listProps: Partial<FlashListProps<Verse>> & {
    ref: RefObject<FlashListRef<Verse> | null>;
  };
  isRecitedVerseHidden: boolean;
  goToVerse: (verseNumber: number) => void;
  followRecitation: () => void;
}

/** Keeps the list on the right verse, and follows the recitation. */
export function useVerseScroll({
  surahNumber,
  initialVerse,
  recitedVerse,
  onVerseChange,
}: VerseScrollOptions): VerseScroll {
  const navigation = useNavigation();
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
  const { width, fontScale } = useWindowDimensions();
  // Whatever changes the height of the rows.
  const layoutKey = useQuranReader(
    (state) =>
      `${width} ${fontScale} ${state.textScalePercent} ${state.isTranslationVisible} ${state.isTransliterationVisible}`,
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

  useVerseChange(useRecitationState().position, (position, previous) => {
    const previousVerse =
      previous?.surah === surahNumber ? previous.verse : null;
    // Someone who scrolled away to read another passage is left there.
    const shouldFollow = isFollowing || isVisible(previousVerse);
    if (position.surah === surahNumber) {
      if (!shouldFollow && !isVisible(position.verse) && previousVerse) return;
      setIsFollowing(true);
      scrollToVerse(position.verse, isAnimated);
    } else if (previousVerse && shouldFollow && isFocused) {
      navigation.dispatch(
        StackActions.replace('Surah', { surah: String(position.surah) }),
      );
    }
  });

  const previousLayoutKey = useRef(layoutKey);
  const handleLayoutChange = useEffectEvent(() => {
    const hasChanged = previousLayoutKey.current !== layoutKey;
    previousLayoutKey.current = layoutKey;
    if (hasChanged && visible.first > 1) scrollToVerse(visible.first);
  });
  useEffect(() => handleLayoutChange(), [layoutKey]);

  function updateVisibleVerses(info: { viewableItems: ViewToken<Verse>[] }) {
    const numbers = info.viewableItems.map(({ item }) => item.number);
    if (numbers.length === 0) return;
    const first = Math.min(...numbers);
    setVisible({ first, last: Math.max(...numbers) });
    onVerseChange(first);
  }

  return {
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
