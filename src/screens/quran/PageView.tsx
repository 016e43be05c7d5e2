import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  Fragment,
  useCallback,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { screenStyles, useReducedMotion } from '../../components/ui';
import {
  findDivision,
  getDivisionStart,
  PAGE_COUNT,
} from '../../domain/quran/divisions';
import type { VersePosition } from '../../domain/quran/verseId';
import { useRecitationState } from '../../hooks/useRecitationState';
import { useServices } from '../../hooks/useServices';
import { Page } from './Page';
import { PageNavigation } from './PageNavigation';
import { useVerseChange } from './useVerseChange';
import type { VerseSelection } from './useVerseSelection';

/** An Arabic book opens from the right, so the pager starts with the last page. */
const PAGES = Array.from(
  { length: PAGE_COUNT },
  (_, index) => PAGE_COUNT - index,
);

/** Gives the page the height of the tabs, and the swipe that iOS would use to go back. */
function useFullScreenPages(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const tabNavigation = navigation.getParent();
      navigation.setOptions({ fullScreenGestureEnabled: false });
      tabNavigation?.setOptions({ tabBarStyle: { display: 'none' } });
      return () => tabNavigation?.setOptions({ tabBarStyle: undefined });
    }, [navigation]),
  );
}

interface PageViewProps {
  /** Its page is the visible one, scrolled to this verse. */
  position: VersePosition;
  selection: VerseSelection;
  onPositionChange: (position: VersePosition) => void;
  /** Replaces the page number, and with it the jump to another page. */
  footerContent?: ReactNode;
}

/** The 604 pages, turned by a swipe, a button or the recitation. */
export function PageView({
  position,
  selection,
  onPositionChange,
  footerContent,
}: PageViewProps): ReactElement {
  const { Pager } = useServices().adapters;
  const isAnimated = !useReducedMotion();
  const currentPage = findDivision('page', position);
  useFullScreenPages();

  function goToPage(page: number): void {
    selection.selectVerse(null);
    onPositionChange(getDivisionStart('page', page));
  }

  useVerseChange(selection.passageStart, onPositionChange);
  useVerseChange(useRecitationState().position, (recited, previous) => {
    // Someone who turned to another page is left there.
    const isFollowing = [recited, previous].some(
      (verse) => verse && findDivision('page', verse) === currentPage,
    );
    if (!isFollowing) return;
    selection.selectVerse(null);
    onPositionChange(recited);
  });

  return (
    <View style={screenStyles.fill}>
      <Pager
        pageIndex={PAGE_COUNT - currentPage}
        isAnimated={isAnimated}
        onPageChange={(index) => goToPage(PAGE_COUNT - index)}
      >
        {PAGES.map((page) =>
          Math.abs(page - currentPage) <= 1 ? (
            <Page
              key={page}
              page={page}
              targetVerse={page === currentPage ? position : null}
              selection={selection}
            />
          ) : (
            <Fragment key={page} />
          ),
        )}
      </Pager>
      {!selection.selectedVerse && (
        <PageNavigation page={currentPage} onGoToPage={goToPage}>
          {footerContent}
        </PageNavigation>
      )}
    </View>
  );
}
