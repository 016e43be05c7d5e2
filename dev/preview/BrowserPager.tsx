import {
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { PagerProps } from '../../src/platform/pager';

const pagerStyle: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflow: 'auto hidden',
  overscrollBehaviorX: 'contain',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
};

const pageStyle: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  flexDirection: 'column',
  minWidth: 0,
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

/** Swipes with scroll snapping. A change of `pageIndex` always jumps. */
export function BrowserPager({
  pageIndex,
  onPageChange,
  children,
}: PagerProps): ReactElement {
  const pagerRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const pager = pagerRef.current;
    pager?.scrollTo({ left: pageIndex * pager.clientWidth });
  }, [pageIndex]);

  return (
    <div
      ref={pagerRef}
      style={pagerStyle}
      onScrollEnd={({ currentTarget: { scrollLeft, clientWidth } }) => {
        const visibleIndex = Math.round(scrollLeft / clientWidth);
        if (clientWidth > 0 && visibleIndex !== pageIndex) {
          onPageChange(visibleIndex);
        }
      }}
    >
      {children.map((page, index) => (
        <div
          key={page.key}
          aria-hidden={index !== pageIndex}
          inert={index !== pageIndex}
          style={pageStyle}
        >
          {page}
        </div>
      ))}
    </div>
  );
}
