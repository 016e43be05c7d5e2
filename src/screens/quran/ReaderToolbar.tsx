import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MainPackRow } from '../../components/packs/MainPackRow';
import { PackRow } from '../../components/packs/PackRow';
import { PlayButton } from '../../components/player/PlayButton';
import {
  AppText,
  Icon,
  IconButton,
  ListGroup,
  Sheet,
  Touchable,
} from '../../components/ui';
import { getRecitationPackId } from '../../domain/packs/packId';
import { useRecitationState } from '../../hooks/useRecitationState';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Surah } from '../../services/queries/quranQueries';
import { createVerseTrack } from '../../services/tracks/verseTracks';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { GoToSheet } from './GoToSheet';

type SheetName = 'goTo' | 'offline';

interface ReaderToolbarProps {
  surah: Surah;
  currentVerse: number;
  recitedVerse: number | null;
  onGoToVerse: (verseNumber: number) => void;
  onLearn: () => void;
}

export function ReaderToolbar({
  surah,
  currentVerse,
  recitedVerse,
  onGoToVerse,
  onLearn,
}: ReaderToolbarProps): ReactElement {
  const { recitation, player } = useServices();
  const { verseRepeatCount } = useRecitationState();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const hasAudio = surah.verses.some(({ audioUrl }) => audioUrl);
  const verse = surah.verses[(recitedVerse ?? currentVerse) - 1];
  const track = verse && createVerseTrack(surah, verse);
  const position = { number: currentVerse, verseCount: surah.verseCount };

  function getSheetProps(name: SheetName) {
    return { isVisible: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={t('quran.goTo.button', position)}
        onPress={() => setOpenSheet('goTo')}
        style={styles.position}
      >
        <AppText
          variant="secondary"
          weight="medium"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {t('quran.verseOfCount', position)}
        </AppText>
        <Icon name="chevron-down" size={20} color={colors.primary} />
      </Touchable>
      <IconButton
        icon={verseRepeatCount === 1 ? 'repeat' : 'repeat-once'}
        variant="plain"
        color={verseRepeatCount === 1 ? undefined : 'primary'}
        label={t('quran.learning.title')}
        onPress={onLearn}
      />
      <IconButton
        icon="tray-arrow-down"
        variant="plain"
        label={t('quran.offline.title')}
        onPress={() => setOpenSheet('offline')}
      />
      {track && (
        <PlayButton
          track={{ ...track, title: surah.transliteration }}
          variant="plain"
          onPlay={() =>
            recitedVerse
              ? player.togglePlayback()
              : recitation.playFromVerse(surah, verse.number)
          }
        />
      )}

      <GoToSheet
        {...getSheetProps('goTo')}
        target="verse"
        max={surah.verseCount}
        onSelect={onGoToVerse}
      />
      <Sheet {...getSheetProps('offline')} title={t('quran.offline.title')}>
        <ListGroup>
          <MainPackRow id="quran_text" />
          {hasAudio && (
            <PackRow
              id={getRecitationPackId(surah.number)}
              icon="headphones"
              title={t('packs.recitation.surahTitle', {
                name: surah.transliteration,
              })}
            />
          )}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  position: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  label: { flexShrink: 1 },
});
