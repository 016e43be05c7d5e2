import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagerProps } from '../../src/platform/pager';

/** Renders the visible page. To swipe: `fireEvent(screen.getByTestId('pager'), 'pageChange', index)`. */
export function MemoryPager({ pageIndex, children }: PagerProps): ReactElement {
  return <View testID="pager">{children[pageIndex]}</View>;
}
