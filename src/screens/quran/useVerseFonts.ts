import type { TextStyle } from 'react-native';
import { useQuranReader } from '../../hooks/useQuran';
import { textVariants } from '../../theme';

const ARABIC_FONT_SIZE = 22;

interface VerseFonts {
  arabicSize: number;
  translationStyle: TextStyle;
  transliterationStyle: TextStyle;
}

/** The sizes of a verse's texts, at the reader's scale. */
export function useVerseFonts(): VerseFonts {
  const scale = useQuranReader((state) => state.textScalePercent) / 100;
  // Latin text grows half as fast, so that its lines keep several words.
  const latinScale = (1 + scale) / 2;
  const { fontSize, lineHeight } = textVariants.body;
  const createStyle = (size: number): TextStyle => ({
    fontSize: Math.round(size * latinScale),
    lineHeight: Math.round(lineHeight * latinScale),
  });
  return {
    arabicSize: Math.round(ARABIC_FONT_SIZE * scale),
    translationStyle: createStyle(fontSize),
    transliterationStyle: createStyle(fontSize - 1),
  };
}
