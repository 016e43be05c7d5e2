import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';

/** In points. The rows within this distance of the viewport are rendered ahead of a scroll. */
const DRAW_DISTANCE = 250;

/** Each batch of the first render costs a layout pass, and the default batch is 2 rows. */
const LARGE_BATCH_PROPS = { initialDrawBatchSize: 10 };

/** FlashList also updates its spare, off-screen rows when `data` changes. It reads this limit only when it mounts. */
const SEARCH_POOL_SIZE = 1;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** For rows so tall that two or three fill the viewport. */
  hasTallRows?: boolean;
  /** `data` changes at each keystroke, so only the rows in view are rendered until the user scrolls. */
  isSearchResult?: boolean;
}

/** A `FlashList` that fills its viewport in few layout passes. */
export function VirtualList<Item>({
  hasTallRows = false,
  isSearchResult,
  ...props
}: VirtualListProps<Item>): ReactElement {
  const [scrolledData, setScrolledData] = useState<typeof props.data>();
  const isSearchable = isSearchResult !== undefined;
  const isTyping = isSearchResult && props.data !== scrolledData;
  return (
    <FlashList
      drawDistance={isTyping ? 0 : DRAW_DISTANCE}
      maxItemsInRecyclePool={isSearchable ? SEARCH_POOL_SIZE : undefined}
      overrideProps={hasTallRows ? undefined : LARGE_BATCH_PROPS}
      {...props}
      onScrollBeginDrag={(event) => {
        if (isTyping) setScrolledData(props.data);
        props.onScrollBeginDrag?.(event);
      }}
    />
  );
}
