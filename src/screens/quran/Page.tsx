import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { screenStyles } from '../../components/ui';
import { listPageRanges } from '../../domain/quran/divisions';
import type { VersePosition } from '../../domain/quran/verseId';
import { spacing } from '../../theme';
import { PageSection } from './PageSection';
import type { VerseSelection } from './useVerseSelection';

/** The two opening pages are short, and centred in print. */
const LAST_CENTERED_PAGE = 2;
/** The share of the viewport that stays above the target verse. */
const SCROLL_MARGIN_RATIO = 0.25;

interface PageProps {
  page: number;
  /** The verse to bring into view. */
  targetVerse: VersePosition | null;
  selection: VerseSelection;
}

export function Page({
  page,
  targetVerse,
  selection,
}: PageProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const marginRef = useRef(0);

  function scrollToOffset(offset: number): void {
    const y = Math.max(0, offset - marginRef.current);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID={`page-${page}`}
      onLayout={({ nativeEvent: { layout } }) => {
        marginRef.current = layout.height * SCROLL_MARGIN_RATIO;
      }}
      style={screenStyles.fill}
      contentContainerStyle={styles.content}
    >
      {listPageRanges(page).map((range) => (
        <PageSection
          key={range.surah}
          range={range}
          isCentered={page <= LAST_CENTERED_PAGE}
          selection={selection}
          targetVerse={
            targetVerse?.surah === range.surah ? targetVerse.verse : null
          }
          onTargetOffset={scrollToOffset}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
