import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, ArabicText } from '../../components/ui';
import { useQuranReader } from '../../hooks/useQuran';
import { textVariants } from '../../theme';

const ARABIC_FONT_SIZE = 26;

/** A pause mark follows a space, where a line must not break. */
const SPACE_BEFORE_PAUSE_MARK = / (?=[\u06d6-\u06dc\u06e9])/g;

interface VerseTextProps {
  textAr: string;
  textFr?: string;
  align?: 'center' | 'right';
}

/** Quranic text and its translation, at the reader's size. */
export function VerseText({
  textAr,
  textFr,
  align,
}: VerseTextProps): ReactElement {
  const scale = useQuranReader((state) => state.textScalePercent) / 100;
  const hasTranslation = useQuranReader((state) => state.isTranslationVisible);
  const arabicSize = Math.round(ARABIC_FONT_SIZE * scale);
  // The French grows half as fast, so that its lines keep several words.
  const frenchScale = (1 + scale) / 2;
  const { fontSize, lineHeight } = textVariants.reading;
  return (
    <View>
      <ArabicText script="quran" size={arabicSize} align={align}>
        {textAr.replace(SPACE_BEFORE_PAUSE_MARK, '\u00a0')}
      </ArabicText>
      {hasTranslation && textFr ? (
        <AppText
          color="textSecondary"
          style={{
            fontSize: Math.round(fontSize * frenchScale),
            lineHeight: Math.round(lineHeight * frenchScale),
          }}
        >
          {textFr}
        </AppText>
      ) : null}
    </View>
  );
}
