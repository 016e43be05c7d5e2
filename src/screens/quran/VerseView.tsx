import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, screenStyles } from '../../components/ui';
import { isSameVerse } from '../../domain/quran/verseId';
import { useRecitationState } from '../../hooks/useRecitationState';
import { t } from '../../i18n';
import type { Surah } from '../../services/queries/quranQueries';
import { createVerseTrack } from '../../services/tracks/verseTracks';
import { radii, shadows, spacing } from '../../theme';
import { OnlineRecitationNotice } from './OnlineRecitationNotice';
import { ReaderToolbar } from './ReaderToolbar';
import { SurahFooter } from './SurahFooter';
import { SurahHeading } from './SurahHeading';
import { useVerseChange } from './useVerseChange';
import { useVerseScroll } from './useVerseScroll';
import type { VerseSelection } from './useVerseSelection';
import { VerseRow } from './VerseRow';

interface VerseViewProps {
  surah: Surah;
  /** The first verse in view. Only its value at mount scrolls the list. */
  verse: number;
  /** A saved position to offer at the top of the surah. */
  savedVerse: number | undefined;
  selection: VerseSelection;
  onVerseChange: (verseNumber: number) => void;
  onLearn: () => void;
}

/** One surah, verse by verse. */
export function VerseView({
  surah,
  verse,
  savedVerse,
  selection,
  onVerseChange,
  onLearn,
}: VerseViewProps): ReactElement {
  const [initialVerse] = useState(verse);
  const { position, isBasmala } = useRecitationState();
  const recitedVerse = position?.surah === surah.number ? position.verse : null;
  const scroll = useVerseScroll({
    surahNumber: surah.number,
    initialVerse,
    recitedVerse,
    onVerseChange,
  });
  useVerseChange(selection.passageStart, (start) =>
    scroll.goToVerse(start.verse),
  );
  const firstVisibleVerse = surah.verses[verse - 1];
  const track = firstVisibleVerse && createVerseTrack(surah, firstVisibleVerse);

  return (
    <View style={screenStyles.fill}>
      {!selection.passage && (
        <ReaderToolbar
          surah={surah}
          currentVerse={verse}
          recitedVerse={recitedVerse}
          onGoToVerse={scroll.goToVerse}
          onLearn={onLearn}
        />
      )}
      {track && <OnlineRecitationNotice track={track} />}
      <FlashList
        {...scroll.listProps}
        data={surah.verses}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => {
          const itemPosition = { surah: surah.number, verse: item.number };
          return (
            <VerseRow
              surahNumber={surah.number}
              verse={item}
              isRecited={item.number === recitedVerse && !isBasmala}
              isSelected={isSameVerse(selection.selectedVerse, itemPosition)}
              isHidden={selection.isVerseHidden(itemPosition)}
              onPress={selection.pressVerse}
            />
          );
        }}
        ListHeaderComponent={
          <View style={styles.header}>
            {savedVerse !== undefined && savedVerse > 1 && (
              <Button
                variant="tonal"
                icon="history"
                label={t('quran.resumeAt', { verse: savedVerse })}
                onPress={() => scroll.goToVerse(savedVerse)}
              />
            )}
            <SurahHeading surah={surah} />
          </View>
        }
        ListFooterComponent={<SurahFooter surah={surah} />}
        contentContainerStyle={[screenStyles.listContent, styles.list]}
      />
      {scroll.isRecitedVerseHidden && (
        <Button
          icon="volume-high"
          label={t('quran.follow')}
          onPress={scroll.followRecitation}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  // The last lines can scroll clear of the follow button.
  list: { paddingTop: spacing.sm, paddingBottom: 72 },
  followButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
