import { Fragment, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, useWindowDimensions } from 'react-native';
import { ArabicText, guardDoubleTap } from '../../components/ui';
import {
  attachMarks,
  formatVerseMarker,
  PROSTRATION_MARK,
} from '../../domain/quran/verseText';
import { t } from '../../i18n';
import { colors } from '../../theme';
import { useVerseFonts } from './useVerseFonts';
import type { VerseItem } from './VerseRow';

/** On a shorter line, justification leaves gaps wider than the words. */
const MIN_JUSTIFIED_WIDTH_EM = 12;

function VerseSpan({
  surahNumber,
  verse: { number, textAr },
  isRecited,
  isSelected,
  isHidden,
  onPress,
}: VerseItem): ReactElement {
  const prostrationMark = textAr.includes(PROSTRATION_MARK)
    ? PROSTRATION_MARK
    : '';
  return (
    <Text
      role="link"
      testID={`verse-${surahNumber}:${number}`}
      aria-label={
        isHidden ? t('quran.learning.hiddenVerse', { number }) : undefined
      }
      onPress={guardDoubleTap(() =>
        onPress({ surah: surahNumber, verse: number }),
      )}
      style={(isRecited || isSelected) && styles.highlighted}
    >
      <Text aria-hidden={isHidden} style={isHidden && styles.hidden}>
        {attachMarks(textAr).replace(PROSTRATION_MARK, '')}
      </Text>
      <Text style={styles.marker}>
        {`${prostrationMark}\u00a0${formatVerseMarker(number)}`}
      </Text>
    </Text>
  );
}

interface ContinuousTextProps {
  items: VerseItem[];
  isCentered: boolean;
}

/** Verses as one paragraph, each followed by its marker. */
export function ContinuousText({
  items,
  isCentered,
}: ContinuousTextProps): ReactElement {
  const { arabicSize } = useVerseFonts();
  const { width, fontScale } = useWindowDimensions();
  const canJustify = width / (arabicSize * fontScale) >= MIN_JUSTIFIED_WIDTH_EM;
  return (
    <ArabicText
      script="quran"
      size={arabicSize}
      style={[canJustify && styles.justified, isCentered && styles.centered]}
    >
      {items.map((item) => (
        <Fragment key={item.verse.number}>
          <VerseSpan {...item} />{' '}
        </Fragment>
      ))}
    </ArabicText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  justified: {
    textAlign: 'justify',
    // Android ignores `writingDirection`, and would align the last line to the left.
    ...Platform.select({ android: { direction: 'rtl' } }),
  },
  highlighted: { backgroundColor: colors.primaryTintStrong },
  // A span has no opacity. Its text keeps its width, so that no line moves when it is revealed.
  hidden: { color: colors.border, backgroundColor: colors.border },
  marker: { color: colors.goldText },
});
