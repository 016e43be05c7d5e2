import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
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
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle>>({});
  const ranges = listPageRanges(page);

  // A span of text has no layout, so its offset is interpolated within its surah's section.
  function estimateOffset({ surah, verse }: VersePosition): number {
    const range = ranges.find((candidate) => candidate.surah === surah);
    const layout = layouts[surah];
    if (!range || !layout) return 0;
    const { firstVerse, lastVerse } = range;
    const ratio = (verse - firstVerse) / (lastVerse - firstVerse + 1);
    return layout.y + layout.height * ratio;
  }

  const targetOffset = targetVerse ? estimateOffset(targetVerse) : null;
  const marginRef = useRef(0);
  useEffect(() => {
    if (targetOffset === null) return;
    const y = Math.max(0, targetOffset - marginRef.current);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [targetOffset]);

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
      {ranges.map((range) => (
        <PageSection
          key={range.surah}
          range={range}
          isCentered={page <= LAST_CENTERED_PAGE}
          selection={selection}
          onLayout={({ nativeEvent: { layout } }) =>
            setLayouts((current) => ({ ...current, [range.surah]: layout }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
