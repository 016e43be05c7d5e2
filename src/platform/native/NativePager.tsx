import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView, { type PagerViewRef } from 'react-native-pager-view';
import type { PagerProps } from '../pager';

export function NativePager({
  pageIndex,
  onPageChange,
  isAnimated,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerViewRef>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndex = useRef(pageIndex);
  const isMovingToProp = useRef(false);

  useEffect(() => {
    if (nativePageIndex.current === pageIndex) return;
    nativePageIndex.current = pageIndex;
    isMovingToProp.current = true;
    if (isAnimated) pagerRef.current?.setPage(pageIndex);
    else pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [isAnimated, pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      style={styles.pager}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') {
          isMovingToProp.current = false;
        }
      }}
      onPageSelected={({ nativeEvent: { position } }) => {
        // setPage also fires this event, possibly after `pageIndex` has changed again.
        if (position === nativePageIndex.current) {
          isMovingToProp.current = false;
        } else if (!isMovingToProp.current) {
          nativePageIndex.current = position;
          onPageChange(position);
        }
      }}
    >
      {children.map((page) => (
        // PagerView stretches each child through its `style` prop.
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
