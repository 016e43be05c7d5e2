import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { screenStyles } from './ScreenBody';
import { useVisibleRowCount, type RowLayout } from './useVisibleRowCount';

/** In viewports: the visible one, and two on each side. */
const WINDOW_SIZE = 5;

type VirtualListProps<Item> = Omit<FlatListProps<Item>, 'data'> &
  RowLayout<Item> & { ref?: Ref<FlatList<Item>> };

/**
 * A screen's list, with the screen's padding. It fills the viewport in one render, where a
 * `FlashList` needs four. A list that opens on a distant row is a `FlashList`, which can jump there.
 */
export function VirtualList<Item>({
  rowHeight,
  headerHeight,
  ...props
}: VirtualListProps<Item>): ReactElement {
  const { data } = props;
  return (
    <FlatList
      initialNumToRender={useVisibleRowCount({ data, rowHeight, headerHeight })}
      windowSize={WINDOW_SIZE}
      onEndReachedThreshold={0.5}
      // Android's default, which React Native documents as able to lose content.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.listContent}
      {...props}
    />
  );
}
