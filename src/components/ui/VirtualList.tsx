import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { screenStyles } from './ScreenBody';
import { useVisibleRowCount, type RowLayout } from './useVisibleRowCount';

/** In viewports, centred on the visible one. A list that is never scrolled renders little ahead. */
const WINDOW_SIZES = { beforeScroll: 3, afterScroll: 7 };

type VirtualListProps<Item> = Omit<
  FlatListProps<Item>,
  'data' | 'onScrollBeginDrag'
> &
  RowLayout<Item> & { ref?: Ref<FlatList<Item>> };

/**
 * A screen's list, with the screen's padding. It fills the viewport in one render, where a
 * `FlashList` needs four. It does not recycle rows: docs/architecture.md says which lists do.
 */
export function VirtualList<Item>({
  rowHeight,
  headerHeight,
  ...props
}: VirtualListProps<Item>): ReactElement {
  const { data } = props;
  const [phase, setPhase] = useState<keyof typeof WINDOW_SIZES>('beforeScroll');
  return (
    <FlatList
      initialNumToRender={useVisibleRowCount({ data, rowHeight, headerHeight })}
      windowSize={WINDOW_SIZES[phase]}
      onScrollBeginDrag={() => setPhase('afterScroll')}
      onEndReachedThreshold={0.5}
      // Android's default, which React Native documents as able to lose content.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.listContent}
      {...props}
    />
  );
}
