import { useWindowDimensions } from 'react-native';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** True when the system's text size is too large for two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
