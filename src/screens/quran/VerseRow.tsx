import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BookmarkButton } from '../../components/BookmarkButton';
import {
  AppText,
  ArabicText,
  Badge,
  Icon,
  NumberStar,
  Touchable,
} from '../../components/ui';
import { formatVerseId, type VersePosition } from '../../domain/quran/verseId';
import { attachMarks, PROSTRATION_MARK } from '../../domain/quran/verseText';
import { useQuranReader } from '../../hooks/useQuran';
import { t } from '../../i18n';
import type { Verse } from '../../services/queries/quranQueries';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { useVerseFonts } from './useVerseFonts';

const STAR_WIDTH = 38;
/** The average width of a character of a verse, marks included, in em. */
const CHARACTER_WIDTH_EM = 0.23;

export interface VerseItem {
  surahNumber: number;
  verse: Verse;
  isRecited: boolean;
  isSelected: boolean;
  isHidden: boolean;
  onPress: (position: VersePosition) => void;
}

export const VerseRow = memo(function VerseRow({
  surahNumber,
  verse: { number, textAr, textFr, transliteration },
  isRecited,
  isSelected,
  isHidden,
  onPress,
}: VerseItem): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fonts = useVerseFonts();
  const hasTranslation = useQuranReader((state) => state.isTranslationVisible);
  const hasTransliteration = useQuranReader(
    (state) => state.isTransliterationVisible,
  );
  const position = { surah: surahNumber, verse: number };
  const title = t('quran.verse', { number });
  // A verse of about one line has its controls side by side, and a longer one has them stacked.
  const isShort =
    textAr.length * CHARACTER_WIDTH_EM * fonts.arabicSize * fontScale < width;

  return (
    <View testID={`verse-${number}`} aria-current={isRecited}>
      <View style={[styles.controls, isShort && styles.inlineControls]}>
        <View accessible role="heading" aria-label={title}>
          <NumberStar number={number} />
        </View>
        <BookmarkButton
          targetType="verse"
          targetId={formatVerseId(position)}
          title={title}
        />
      </View>
      <Touchable
        aria-label={
          isHidden ? t('quran.learning.hiddenVerse', { number }) : undefined
        }
        aria-expanded={isSelected}
        accessibilityHint={isHidden ? undefined : t('quran.verseHint')}
        onPress={() => onPress(position)}
        style={[
          styles.verse,
          isRecited && styles.recited,
          isSelected && styles.selected,
        ]}
      >
        <View style={isShort ? styles.shortArabic : styles.longArabic}>
          <View aria-hidden={isHidden} style={isHidden && styles.invisible}>
            <ArabicText
              script="quran"
              size={fonts.arabicSize}
              style={styles.arabic}
            >
              {attachMarks(textAr)}
            </ArabicText>
          </View>
          {isHidden && (
            <View style={styles.mask}>
              <Icon name="eye-outline" color={colors.textSecondary} />
            </View>
          )}
        </View>
        {hasTransliteration && transliteration && !isHidden ? (
          <AppText color="goldText" {...fonts.transliterationProps}>
            {transliteration}
          </AppText>
        ) : null}
        {hasTranslation && (
          <AppText color="textSecondary" {...fonts.translationProps}>
            {textFr}
          </AppText>
        )}
        {textAr.includes(PROSTRATION_MARK) && (
          <View style={styles.badge}>
            <Badge label={t('quran.prostration')} tone="gold" />
          </View>
        )}
      </Touchable>
      <View
        style={[styles.divider, (isRecited || isSelected) && styles.invisible]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  verse: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 10,
    borderRadius: radii.card,
  },
  recited: { backgroundColor: colors.primaryTintStrong },
  selected: { backgroundColor: colors.goldTint },
  controls: {
    position: 'absolute',
    zIndex: 1,
    top: 10,
    left: spacing.xs,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  inlineControls: { flexDirection: 'row', top: 7, left: 7 },
  shortArabic: { marginLeft: STAR_WIDTH + MIN_TOUCH_SIZE - spacing.sm },
  longArabic: {
    marginLeft: MIN_TOUCH_SIZE - spacing.xs,
    minHeight: STAR_WIDTH + MIN_TOUCH_SIZE,
  },
  // The padding that protects the marks overlaps the row's own.
  arabic: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  mask: {
    ...StyleSheet.absoluteFill,
    marginVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.border,
  },
  invisible: { opacity: 0 },
  badge: { flexDirection: 'row', paddingTop: spacing.xs },
  divider: {
    height: 1,
    marginHorizontal: spacing.md,
    backgroundColor: colors.border,
  },
});
