import type { ComponentType, ReactElement } from 'react';

export interface PagerProps {
  /** The visible page. Changing it moves the pager. */
  pageIndex: number;
  /** Called when a swipe selects another page. */
  onPageChange: (pageIndex: number) => void;
  /** Whether a change of `pageIndex` slides or jumps. */
  isAnimated: boolean;
  /** One keyed element per page. Each is stretched to the pager's size. */
  children: ReactElement[];
}

/** Horizontally swipeable pages that fill their parent. */
export type Pager = ComponentType<PagerProps>;
