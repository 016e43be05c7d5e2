import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The screen's header and the tab bar, in points. */
const BARS_HEIGHT = 124;

/** Heights are estimates in points. Rows that a wrong estimate leaves out follow in a later frame. */
export interface RowLayout<Item> {
  data: readonly Item[];
  rowHeight: number | ((item: Item) => number);
  /** The height of what lies between the screen's header and the first row. */
  headerHeight?: number;
}

/** The number of rows that fill the screen before any scroll: at least 1. */
export function useVisibleRowCount<Item>({
  data,
  rowHeight,
  headerHeight = 0,
}: RowLayout<Item>): number {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  let freeHeight = height - top - bottom - BARS_HEIGHT - headerHeight;
  let rowCount = 0;
  for (const item of data) {
    if (freeHeight <= 0) break;
    freeHeight -= typeof rowHeight === 'number' ? rowHeight : rowHeight(item);
    rowCount += 1;
  }
  return Math.max(1, rowCount);
}
