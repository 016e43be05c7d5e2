import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText, IconButton } from '../../components/ui';
import { formatVerseId } from '../../domain/quran/verseId';
import { PROSTRATION_MARK } from '../../domain/quran/verseText';
import { useBookmark } from '../../hooks/useBookmarks';
import { useQuranReader } from '../../hooks/useQuran';
import { useShareText } from '../../hooks/useShareText';
import { t } from '../../i18n';
import type { Surah, Verse } from '../../services/queries/quranQueries';
import { createVerseTrack } from '../../services/tracks/verseTracks';
import { colors, radii, spacing } from '../../theme';
import { ListenAction } from './ListenAction';
import { useVerseFonts } from './useVerseFonts';
import { VerseAction } from './VerseAction';

/** The share of the window that a long translation may take before it scrolls. */
const MAX_TEXT_HEIGHT_RATIO = 0.26;

interface VerseActionsProps {
  surah: Surah;
  verse: Verse;
  onLearn: () => void;
  onClose: () => void;
}

/** The selected verse's actions, with the texts that the view does not already show. */
export function VerseActions({
  surah,
  verse,
  onLearn,
  onClose,
}: VerseActionsProps): ReactElement {
  const { height } = useWindowDimensions();
  const fonts = useVerseFonts();
  const shareText = useShareText();
  const hasTranslation = useQuranReader(
    (state) => state.view === 'pages' || !state.isTranslationVisible,
  );
  const hasTransliteration = useQuranReader(
    (state) => state.view === 'pages' && state.isTransliterationVisible,
  );
  const { number, textAr, textFr, transliteration } = verse;
  const id = formatVerseId({ surah: surah.number, verse: number });
  const { isBookmarked, toggleBookmark } = useBookmark('verse', id);
  const track = createVerseTrack(surah, verse);

  function shareVerse(): void {
    const reference = t('quran.reference', { id, name: surah.transliteration });
    shareText({
      title: reference,
      message: [textAr, textFr, reference].join('\n\n'),
    });
  }

  return (
    <View style={styles.panel}>
      <View style={styles.top}>
        <ScrollView
          key={id}
          style={{ maxHeight: height * MAX_TEXT_HEIGHT_RATIO }}
          contentContainerStyle={styles.texts}
        >
          <AppText
            aria-live="polite"
            color="onDark"
            {...fonts.transliterationProps}
          >
            <AppText
              weight="semiBold"
              color="goldOnDark"
              {...fonts.transliterationProps}
            >
              {textAr.includes(PROSTRATION_MARK)
                ? `${id} · ${t('quran.prostration')}  `
                : `${id}  `}
            </AppText>
            {hasTranslation ? textFr : surah.transliteration}
          </AppText>
          {hasTransliteration && transliteration ? (
            <AppText color="goldOnDark" {...fonts.transliterationProps}>
              {transliteration}
            </AppText>
          ) : null}
        </ScrollView>
        <IconButton
          icon="close"
          variant="plain"
          color="onDarkSecondary"
          iconSize={18}
          label={t('quran.actions.close')}
          onPress={onClose}
        />
      </View>
      <View style={styles.actions}>
        {track && (
          <ListenAction
            surah={surah}
            verse={verse}
            track={track}
            onPlay={onClose}
          />
        )}
        <VerseAction
          icon="repeat"
          label={t(track ? 'quran.actions.repeat' : 'quran.actions.learn')}
          onPress={onLearn}
        />
        <VerseAction
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          label={t('quran.actions.bookmark')}
          isChecked={isBookmarked}
          onPress={toggleBookmark}
        />
        <VerseAction
          icon="share-variant-outline"
          label={t('quran.actions.share')}
          onPress={shareVerse}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.darkSurface,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { gap: spacing.xs, paddingTop: spacing.md, paddingLeft: spacing.lg },
  actions: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
