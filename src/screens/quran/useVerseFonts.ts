import type { TextProps } from 'react-native';
import { useQuranReader } from '../../hooks/useQuran';
import { textVariants } from '../../theme';

const ARABIC_FONT_SIZE = 22;
/** The reader's scale and the system's, multiplied. Above it, a long word no longer fits on a line. */
const MAX_LATIN_SCALE = 2;

interface VerseFonts {
  arabicSize: number;
  translationProps: TextProps;
  transliterationProps: TextProps;
}

/** The sizes of a verse's texts, at the reader's scale. */
export function useVerseFonts(): VerseFonts {
  const scale = useQuranReader((state) => state.textScalePercent) / 100;
  // Latin text grows half as fast, so that its lines keep several words.
  const latinScale = (1 + scale) / 2;
  const { fontSize, lineHeight } = textVariants.body;
  const createProps = (size: number): TextProps => ({
    maxFontSizeMultiplier: MAX_LATIN_SCALE / latinScale,
    style: {
      fontSize: Math.round(size * latinScale),
      lineHeight: Math.round(lineHeight * latinScale),
    },
  });
  return {
    arabicSize: Math.round(ARABIC_FONT_SIZE * scale),
    translationProps: createProps(fontSize),
    transliterationProps: createProps(fontSize - 1),
  };
}
