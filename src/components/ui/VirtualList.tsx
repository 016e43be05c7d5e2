import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { screenStyles } from './ScreenBody';

/** FlashList's default would leave a row that is added at the top above the viewport. */
const NO_SCROLL_ANCHOR = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** The list returns to its top when this changes, as for a new search or filter. */
  scrollResetKey?: string;
}

/** A screen's list, with the screen's padding. A row's component is recycled for other items, with its state. */
export function VirtualList<Item>({
  ref,
  scrollResetKey,
  ...props
}: VirtualListProps<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.listContent}
      {...props}
    />
  );
}
