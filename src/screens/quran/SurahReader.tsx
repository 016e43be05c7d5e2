import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, screenStyles } from '../../components/ui';
import { useLocalUri } from '../../hooks/useDownloads';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import type { Surah, Verse } from '../../services/queries/quranQueries';
import { radii, shadows, spacing } from '../../theme';
import { ReaderToolbar } from './ReaderToolbar';
import { SurahFooter } from './SurahFooter';
import { SurahHeading } from './SurahHeading';
import { useRecitation } from './useRecitation';
import { useVerseScroll } from './useVerseScroll';
import { VerseRow } from './VerseRow';

interface SurahReaderProps {
  surah: Surah;
  initialVerse: number;
}

function getVerseKey({ number }: Verse): string {
  return String(number);
}

export function SurahReader({
  surah,
  initialVerse,
}: SurahReaderProps): ReactElement {
  const recitation = useRecitation(surah);
  const { recitedVerse, playFromVerse } = recitation;
  const scroll = useVerseScroll({
    surahNumber: surah.number,
    initialVerse,
    recitedVerse,
  });
  const isOnline = useIsOnline();
  const audioUrl = surah.verses[scroll.currentVerse - 1]?.audioUrl;
  const isAudioDownloaded = useLocalUri(audioUrl) !== null;

  const renderVerse = useCallback(
    ({ item }: { item: Verse }) => (
      <VerseRow surah={surah} verse={item} onPlay={playFromVerse} />
    ),
    [surah, playFromVerse],
  );

  return (
    <View style={screenStyles.fill}>
      <ReaderToolbar
        surah={surah}
        currentVerse={scroll.currentVerse}
        recitation={recitation}
        onGoToVerse={scroll.goToVerse}
      />
      {audioUrl && !isOnline && !isAudioDownloaded ? (
        <View style={[screenStyles.toolbar, styles.notice]}>
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            message={t('quran.audioOnline')}
          />
        </View>
      ) : null}
      <FlashList
        {...scroll.listProps}
        data={surah.verses}
        keyExtractor={getVerseKey}
        renderItem={renderVerse}
        ListHeaderComponent={
          <SurahHeading surah={surah} recitation={recitation} />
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
  notice: { paddingTop: spacing.sm },
  // The last lines can scroll clear of the follow button.
  list: { paddingTop: spacing.md, paddingBottom: 72 },
  followButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
